/** Returns the URL of a file that `copyEngineFiles` has copied, or of their directory. */
export function getEngineUrl(fileName = ''): string {
  return `${location.origin}/engines/${fileName}`;
}

/** Calls `load` on first use and shares its result. A failed load is repeated on the next use. */
export function createLazyLoader<Engine>(load: () => Promise<Engine>): () => Promise<Engine> {
  let engine: Promise<Engine> | null = null;
  return () => {
    engine ??= load().catch((error: unknown) => {
      engine = null;
      throw error;
    });
    return engine;
  };
}
