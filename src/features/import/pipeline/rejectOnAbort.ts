/** Starts `run` unless `signal` has aborted, and rejects as soon as it does. */
export function rejectOnAbort<Result>(
  signal: AbortSignal,
  run: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The import was aborted'));
    if (signal.aborted) return handleAbort();
    const result = run();
    signal.addEventListener('abort', handleAbort);
    result.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
