import { posix } from 'node:path';

import type { DeviceStorage } from '@/domain/services/DeviceStorage';

import { encodeImage } from './fakeImages';

/** `byteCount` is independent of `content`, so a test can have a 200 MB file. */
type FakeFile = { content: string; byteCount: number };

export type FakeStorage = ReturnType<typeof createFakeStorage>;

const ROOT_DIRECTORY = '.';
const DEFAULT_FILE_BYTES = 50_000;

/** An in-memory `DeviceStorage` that rejects every call whose preconditions do not hold. */
export function createFakeStorage() {
  const records = new Map<string, string>();
  const filesByPath = new Map<string, FakeFile>();
  const directories = new Set([ROOT_DIRECTORY]);
  const backupExclusions = new Set<string>();
  const cacheFilesByUri = new Map<string, FakeFile>();
  let containerIndex = 1;
  let cacheFileCount = 0;
  let freeBytes: number | null = 10_000_000_000;

  const getDocumentUri = () => `file:///container-${containerIndex}/Documents/`;

  function getFile(uri: string): FakeFile {
    const file = uri.startsWith(getDocumentUri())
      ? filesByPath.get(uri.slice(getDocumentUri().length))
      : cacheFilesByUri.get(uri);
    if (!file) throw new Error(`File does not exist: uri=${uri}`);
    return file;
  }

  function addFile(path: string, file: FakeFile) {
    validatePath(path);
    if (!directories.has(posix.dirname(path))) {
      throw new Error(`Parent directory does not exist: path=${path}`);
    }
    if (filesByPath.has(path) || directories.has(path)) {
      throw new Error(`Destination exists: path=${path}`);
    }
    filesByPath.set(path, file);
  }

  function addDirectory(path: string) {
    validatePath(path);
    for (const directory of listAncestors(path)) {
      if (filesByPath.has(directory)) throw new Error(`Path is a file: path=${directory}`);
      directories.add(directory);
    }
  }

  function writeCacheFile(extension: string, content: string, byteCount = DEFAULT_FILE_BYTES) {
    cacheFileCount += 1;
    const uri = `file:///cache/${cacheFileCount}.${extension}`;
    cacheFilesByUri.set(uri, { content, byteCount });
    return uri;
  }

  const storage: DeviceStorage = {
    listRecordKeys: async () => [...records.keys()],
    readRecord: async (key) => records.get(key) ?? null,
    writeRecord: async (key, value) => void records.set(key, value),
    deleteRecord: async (key) => void records.delete(key),

    getFileUri: (path) => getDocumentUri() + path,
    listDirectory: async (path) =>
      [...directories, ...filesByPath.keys()]
        .filter((entry) => entry !== path && posix.dirname(entry) === path)
        .map((entry) => posix.basename(entry)),
    createDirectory: async (path) => addDirectory(path),
    copyFile: async (sourceUri, destinationPath) => addFile(destinationPath, getFile(sourceUri)),
    async moveFile(sourcePath, destinationPath) {
      addFile(destinationPath, getFile(getDocumentUri() + sourcePath));
      filesByPath.delete(sourcePath);
    },
    async deletePath(path) {
      validatePath(path);
      if (filesByPath.delete(path)) return;
      for (const collection of [filesByPath, directories, backupExclusions]) {
        for (const entry of collection.keys()) {
          if (entry === path || entry.startsWith(`${path}/`)) collection.delete(entry);
        }
      }
    },
    getFileSize: async (uri) => getFile(uri).byteCount,
    readFileHeader: async (uri, byteCount) =>
      Uint8Array.from(Buffer.from(getFile(uri).content).subarray(0, byteCount)),
    getFreeSpace: async () => freeBytes,
    async excludeFromBackup(path) {
      if (!directories.has(path)) throw new Error(`Directory does not exist: path=${path}`);
      backupExclusions.add(path);
    },

    loadBundledImage: async () => writeCacheFile('jpg', encodeImage({ label: 'bundled image' })),
    deleteCacheFile: async (uri) => void cacheFilesByUri.delete(uri),
    clearCache: async () => cacheFilesByUri.clear(),
  };

  return {
    ...storage,
    /** The stored values by key. Call `restart` after an edit, because the stores cache them. */
    records,
    /** Returns the new file's URI. */
    writeCacheFile,
    /** Creates or replaces a file in the document directory, with its parents. */
    writeFile(path: string, content: string) {
      if (path.includes('/')) addDirectory(posix.dirname(path));
      filesByPath.set(path, { content, byteCount: content.length });
    },
    readFile: (uri: string) => getFile(uri).content,
    /** Returns the path of every file in the document directory, sorted. */
    listFiles: () => [...filesByPath.keys()].sort(),
    listDirectories: () => [...directories].filter((path) => path !== ROOT_DIRECTORY).sort(),
    listCacheFiles: () => [...cacheFilesByUri.keys()],
    isExcludedFromBackup: (path: string) =>
      listAncestors(path).some((ancestor) => backupExclusions.has(ancestor)),
    setFreeSpace(byteCount: number | null) {
      freeBytes = byteCount;
    },
    /** Invalidates every URI in the document directory, as an iOS update does. */
    moveDocumentDirectory() {
      containerIndex += 1;
    },
  };
}

function validatePath(path: string) {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`Path is not a normalized relative path: path=${path}`);
  }
}

/** Includes `path` itself. */
function listAncestors(path: string) {
  return path.split('/').map((_, index, segments) => segments.slice(0, index + 1).join('/'));
}
