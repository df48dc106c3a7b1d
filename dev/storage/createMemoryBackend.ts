import type { StorageBackend } from './StorageBackend';

/** An empty body, which no image component can decode. */
const MISSING_FILE_URI = 'data:,';

type MemoryFile = { blob: Blob; uri?: string };

/** Keeps everything in memory, so a reload discards it. */
export function createMemoryBackend(): StorageBackend {
  const records = new Map<string, string>();
  const directories = new Map<string, Map<string, MemoryFile>>();

  /** Returns, by path, the files of the directory that contains `path`. */
  function getSiblingFiles(path: string): Map<string, MemoryFile> {
    const parentPrefix = path.slice(0, path.lastIndexOf('/') + 1);
    const files = directories.get(parentPrefix) ?? new Map<string, MemoryFile>();
    directories.set(parentPrefix, files);
    return files;
  }

  function deleteFile(path: string): void {
    const files = getSiblingFiles(path);
    const uri = files.get(path)?.uri;
    if (uri) URL.revokeObjectURL(uri);
    files.delete(path);
  }

  return {
    records: {
      listRecordKeys: async () => [...records.keys()],
      readRecord: async (key) => records.get(key) ?? null,
      writeRecord: async (key, value) => void records.set(key, value),
      deleteRecord: async (key) => void records.delete(key),
    },

    getFileUri(path) {
      const file = getSiblingFiles(path).get(path);
      if (!file) return MISSING_FILE_URI;
      file.uri ??= URL.createObjectURL(file.blob);
      return file.uri;
    },

    listFiles: async (directoryPath) =>
      [...directories]
        .filter(([prefix]) => prefix.startsWith(`${directoryPath}/`))
        .flatMap(([, files]) => [...files.keys()]),

    writeFile: async (path, blob) => void getSiblingFiles(path).set(path, { blob }),

    async moveFile(sourcePath, destinationPath) {
      const file = getSiblingFiles(sourcePath).get(sourcePath);
      if (!file) throw new Error(`File does not exist: sourcePath=${sourcePath}`);
      deleteFile(sourcePath);
      getSiblingFiles(destinationPath).set(destinationPath, { blob: file.blob });
    },

    deleteFiles: async (paths) => paths.forEach(deleteFile),
  };
}
