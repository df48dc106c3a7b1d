import type { Services } from '@/domain/services/Services';

/** Never rejects: the preceding change is already committed, and the next launch tries again. */
export async function clearTemporaryFiles({ storage }: Services): Promise<void> {
  await storage.clearCache().catch(() => undefined);
}
