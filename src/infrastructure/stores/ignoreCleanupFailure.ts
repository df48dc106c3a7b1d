/**
 * Waits for a cleanup step and discards its error. Cleanup does not decide whether a change
 * succeeded, and the next launch repeats every step that is unfinished.
 */
export async function ignoreCleanupFailure(cleanupStep: Promise<void>): Promise<void> {
  await cleanupStep.catch(() => undefined);
}
