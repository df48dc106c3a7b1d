import path from 'node:path';

import { PREVIEW_ROOT, runExpo } from './runExpo';

/** Builds the dev entry in production mode, and returns the output directory. */
export async function exportPreview(): Promise<string> {
  const outputDirectory = path.join(PREVIEW_ROOT, 'dist');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, PREVIEW_ROOT]);
  return outputDirectory;
}
