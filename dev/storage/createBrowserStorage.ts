import { Asset } from 'expo-asset';

import type { DeviceStorage } from '@/domain/services/DeviceStorage';

import type { StorageBackend } from './StorageBackend';
import type { CacheFiles } from '../engines/CacheFiles';

export type BrowserStorage = DeviceStorage & CacheFiles;

async function fetchFile(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  const blob = await response.blob();
  if (!response.ok || blob.size === 0) throw new Error(`File does not exist: uri=${uri}`);
  return blob;
}

/** Records and documents go to `backend`. A cache file is an object URL. */
export function createBrowserStorage(backend: StorageBackend): BrowserStorage {
  const cacheBlobsByUri = new Map<string, Blob>();

  function createFile(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    cacheBlobsByUri.set(uri, blob);
    return uri;
  }

  async function readFile(uri: string): Promise<Blob> {
    return cacheBlobsByUri.get(uri) ?? fetchFile(uri);
  }

  function deleteCacheFile(uri: string): void {
    if (cacheBlobsByUri.delete(uri)) URL.revokeObjectURL(uri);
  }

  return {
    ...backend.records,
    createFile,
    readFile,

    getFileUri: backend.getFileUri,
    async listDirectory(path) {
      const filePaths = await backend.listFiles(path);
      const names = filePaths.flatMap((filePath) => filePath.slice(path.length + 1).split('/', 1));
      return [...new Set(names)];
    },
    createDirectory: () => Promise.resolve(),
    copyFile: async (sourceUri, path) => backend.writeFile(path, await readFile(sourceUri)),
    moveFile: backend.moveFile,
    deletePath: async (path) => backend.deleteFiles([path, ...(await backend.listFiles(path))]),
    getFileSize: async (uri) => (await readFile(uri)).size,
    async readFileHeader(uri, byteCount) {
      const header = (await readFile(uri)).slice(0, byteCount);
      return new Uint8Array(await header.arrayBuffer());
    },
    async getFreeSpace() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    excludeFromBackup: () => Promise.resolve(),

    loadBundledImage: async (moduleId) =>
      createFile(await fetchFile(Asset.fromModule(moduleId).uri)),
    deleteCacheFile: async (uri) => deleteCacheFile(uri),
    clearCache: async () => [...cacheBlobsByUri.keys()].forEach(deleteCacheFile),
  };
}
