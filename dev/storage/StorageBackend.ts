import type { RecordStorage } from '@/domain/services/DeviceStorage';

/** Holds the records and the document directory. A directory exists while it contains a file. */
export type StorageBackend = {
  records: RecordStorage;
  getFileUri(path: string): string;
  /** Returns the paths of the files under `directoryPath`, at any depth. */
  listFiles(directoryPath: string): Promise<string[]>;
  writeFile(path: string, blob: Blob): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  deleteFiles(paths: string[]): Promise<void>;
};
