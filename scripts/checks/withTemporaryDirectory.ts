import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `check` with an empty directory outside the repository, and deletes it afterwards. */
export function withTemporaryDirectory(check: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'byname-check-'));
  try {
    check(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
