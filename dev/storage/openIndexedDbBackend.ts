import { createStore, del, delMany, get, keys, promisifyRequest, set } from 'idb-keyval';

import type { StorageBackend } from './StorageBackend';

/** Resolves when `dev/public/documentWorker.js` answers this page's requests. */
async function startDocumentWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;

  await serviceWorker.register('/documentWorker.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

/**
 * Keeps everything in IndexedDB. A service worker serves each file at `/documents/<path>`, so
 * `getFileUri` is synchronous although no file is read at launch.
 */
export async function openIndexedDbBackend(): Promise<StorageBackend> {
  const recordStore = createStore('byname-records', 'records');
  const fileStore = createStore('byname-files', 'files');
  // The first access creates the database, which must exist before the worker opens it.
  await Promise.all([get('', fileStore), startDocumentWorker()]);

  return {
    records: {
      listRecordKeys: () => keys<string>(recordStore),
      readRecord: async (key) => (await get<string>(key, recordStore)) ?? null,
      writeRecord: (key, value) => set(key, value, recordStore),
      deleteRecord: (key) => del(key, recordStore),
    },

    getFileUri: (path) => `${location.origin}/documents/${encodeURI(path)}`,

    async listFiles(directoryPath) {
      const range = IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
      const paths = await fileStore('readonly', (store) =>
        promisifyRequest(store.getAllKeys(range)),
      );
      return paths.map(String);
    },

    writeFile: (path, blob) => set(path, blob, fileStore),

    moveFile: (sourcePath, destinationPath) =>
      fileStore('readwrite', async (store) => {
        const blob = await promisifyRequest<Blob | undefined>(store.get(sourcePath));
        if (!blob) throw new Error(`File does not exist: sourcePath=${sourcePath}`);
        store.put(blob, destinationPath);
        store.delete(sourcePath);
        await promisifyRequest(store.transaction);
      }),

    deleteFiles: (paths) => delMany(paths, fileStore),
  };
}
