/** String values by key. Each write or deletion of one key is atomic. */
export interface RecordStorage {
  listRecordKeys(): Promise<readonly string[]>;
  readRecord(key: string): Promise<string | null>;
  writeRecord(key: string, value: string): Promise<void>;
  deleteRecord(key: string): Promise<void>;
}

/**
 * A `path` is relative to the document directory, whose location can change between launches.
 * A `uri` is absolute, and valid only during this launch.
 */
export interface FileStorage {
  getFileUri(path: string): string;
  /** Returns the names of the directory's entries, or [] if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents too. An existing directory is kept. */
  createDirectory(path: string): Promise<void>;
  /** The parent of `destinationPath` must exist, and the file must not. Not atomic. */
  copyFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Same preconditions as `copyFile`. Atomic. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns bytes. Rejects if the file does not exist. */
  getFileSize(uri: string): Promise<number>;
  /** Returns at most the first `byteCount` bytes. */
  readFileHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Returns bytes, or null if the platform does not report them. */
  getFreeSpace(): Promise<number | null>;
  /** Keeps an existing directory and its contents out of the platform's backups. */
  excludeFromBackup(path: string): Promise<void>;
}

/** Temporary files: picker copies, page renders, image editor output and decoded images. */
export interface CacheStorage {
  /** Returns the URI of a readable file for an image that is bundled with the app. */
  loadBundledImage(moduleId: number): Promise<string>;
  /** A missing file is not an error. */
  deleteCacheFile(uri: string): Promise<void>;
  /** Deletes every temporary file, and empties the image component's caches. */
  clearCache(): Promise<void>;
}

export interface DeviceStorage extends RecordStorage, FileStorage, CacheStorage {}
