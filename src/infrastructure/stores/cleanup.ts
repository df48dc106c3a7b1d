import { DECKS_DIRECTORY, getDeckDirectory } from '@/domain/repositories/DeckStore';
import type { DeviceStorage } from '@/domain/services/DeviceStorage';

import type { DeckRecords } from './createDeckRecords';
import type { StorageQueue } from './createStorageQueue';
import { ignoreCleanupFailure } from './ignoreCleanupFailure';
import { createPrivateDirectory, deleteUnusedImages } from './imageFiles';
import {
  DECK_KEY_PREFIX,
  DECK_MARKER_KEY_PREFIX,
  extractDeckIds,
  getDeckMarkerKey,
  STAGING_DIRECTORY,
} from './storageLayout';

/**
 * Makes a deck's directory match its stored record, which completes a committed change and reverts
 * any other. A damaged deck keeps every file, and so does one without a record or a marker.
 */
export async function cleanUpDeck(
  storage: DeviceStorage,
  deckRecords: DeckRecords,
  deckId: string,
): Promise<void> {
  const markerKey = getDeckMarkerKey(deckId);
  const hasMarker = (await storage.readRecord(markerKey)) !== null;
  const parsedDeck = await deckRecords.readDeck(deckId);

  if (parsedDeck?.status === 'readable') await deleteUnusedImages(storage, parsedDeck.record);
  if (parsedDeck === null && hasMarker) await storage.deletePath(getDeckDirectory(deckId));
  if (hasMarker) await storage.deleteRecord(markerKey);
}

/** Enqueues one task at a time, so a user's change waits for one deck at most. Never rejects. */
export async function cleanUpStorage(
  storage: DeviceStorage,
  deckRecords: DeckRecords,
  queue: StorageQueue,
): Promise<void> {
  const runStep = (step: () => Promise<void>): Promise<void> =>
    ignoreCleanupFailure(queue.runWrite(step));

  await runStep(() => createPrivateDirectory(storage, DECKS_DIRECTORY));
  await runStep(() => storage.deletePath(STAGING_DIRECTORY));

  const keys = await queue.runRead(() => storage.listRecordKeys(), []).catch(() => []);
  const deckIds = new Set([
    ...extractDeckIds(keys, DECK_MARKER_KEY_PREFIX),
    ...extractDeckIds(keys, DECK_KEY_PREFIX),
  ]);
  for (const deckId of deckIds) await runStep(() => cleanUpDeck(storage, deckRecords, deckId));
}
