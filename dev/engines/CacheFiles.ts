/** The browser's temporary files. Each one is an object URL. */
export type CacheFiles = {
  /** Registers `blob` and returns its URI. */
  createFile(blob: Blob): string;
  readFile(uri: string): Promise<Blob>;
};
