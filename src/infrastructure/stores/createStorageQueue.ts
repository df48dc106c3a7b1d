import pLimit from 'p-limit';

import { DECKS_DIRECTORY } from '@/domain/repositories/DeckStore';
import type { DeviceStorage } from '@/domain/services/DeviceStorage';

import { commitRecord } from './commitRecord';
import { ignoreCleanupFailure } from './ignoreCleanupFailure';
import { DELETE_ALL_MARKER_KEY, MARKER_VALUE, STAGING_DIRECTORY } from './storageLayout';

export type StorageQueue = {
  /** Returns `emptyResult`, without running `task`, while a deletion of all data is unfinished. */
  runRead<Result>(task: () => Promise<Result>, emptyResult: Result): Promise<Result>;
  /** Rejects, without running `task`, if an unfinished deletion of all data fails again. */
  runWrite(task: () => Promise<void>): Promise<void>;
  /** Commits by writing a marker. `onStart` runs first, inside the queue. */
  deleteAllData(onStart: () => void): Promise<void>;
};

/**
 * Runs storage tasks one at a time, in call order. No task runs while the delete-all marker exists,
 * so none reads data that counts as deleted, or writes data that the deletion would then remove.
 */
export function createStorageQueue(storage: DeviceStorage): StorageQueue {
  const enqueue = pLimit(1);
  let canMarkerExist = true;

  async function isDeletionPending(): Promise<boolean> {
    canMarkerExist &&= (await storage.readRecord(DELETE_ALL_MARKER_KEY)) !== null;
    return canMarkerExist;
  }

  async function completeDeletion(): Promise<void> {
    const keys = await storage.listRecordKeys();
    if (!keys.includes(DELETE_ALL_MARKER_KEY)) {
      throw new Error(`Key listing is incomplete: missingKey=${DELETE_ALL_MARKER_KEY}`);
    }
    for (const key of keys) {
      if (key !== DELETE_ALL_MARKER_KEY) await storage.deleteRecord(key);
    }
    await storage.deletePath(DECKS_DIRECTORY);
    await storage.deletePath(STAGING_DIRECTORY);
    await storage.deleteRecord(DELETE_ALL_MARKER_KEY);
  }

  return {
    runRead: (task, emptyResult) =>
      enqueue(async () => {
        if (!(await isDeletionPending())) return task();

        await ignoreCleanupFailure(completeDeletion());
        return emptyResult;
      }),

    runWrite: (task) =>
      enqueue(async () => {
        if (await isDeletionPending()) await completeDeletion();
        await task();
      }),

    deleteAllData: (onStart) =>
      enqueue(async () => {
        onStart();
        canMarkerExist = true;
        await commitRecord(storage, DELETE_ALL_MARKER_KEY, MARKER_VALUE);
        await ignoreCleanupFailure(completeDeletion());
      }),
  };
}
