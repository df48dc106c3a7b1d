import type { DeckRecord } from '@/domain/entities/deck';
import type { DeckListing, DeckStore, SaveOptions } from '@/domain/repositories/DeckStore';
import type { DeviceStorage } from '@/domain/services/DeviceStorage';

import { cleanUpDeck, cleanUpStorage } from './cleanup';
import { createDeckRecords } from './createDeckRecords';
import type { StorageQueue } from './createStorageQueue';
import { selectRequiredCopies, validateChange } from './deckChanges';
import { UNREADABLE_DECK } from './deckFormat';
import { ignoreCleanupFailure } from './ignoreCleanupFailure';
import { checkFreeSpace, writeImages } from './imageFiles';
import { haveSameImages } from './imagePaths';
import { getDeckMarkerKey, isValidId, MARKER_VALUE, STAGING_DIRECTORY } from './storageLayout';

export function createDeckStore(storage: DeviceStorage, queue: StorageQueue): DeckStore {
  const deckRecords = createDeckRecords(storage);

  async function listDecks(): Promise<DeckListing> {
    const deckIds = await deckRecords.listDeckIds();
    const parsedDecks = await Promise.all(
      deckIds.map((deckId) => deckRecords.readDeck(deckId).catch(() => UNREADABLE_DECK)),
    );

    const listing: DeckListing = { records: [], damagedDecks: [] };
    for (const [index, deckId] of deckIds.entries()) {
      const parsedDeck = parsedDecks[index];
      if (parsedDeck?.status === 'readable') listing.records.push(parsedDeck.record);
      if (parsedDeck?.status === 'damaged') {
        listing.damagedDecks.push({ deckId, cause: parsedDeck.cause });
      }
    }
    return listing;
  }

  /** Rejects if a read fails, because the unread record could be the sample deck. */
  async function hasSampleDeck(): Promise<boolean> {
    for (const deckId of await deckRecords.listDeckIds()) {
      const parsedDeck = await deckRecords.readDeck(deckId);
      if (parsedDeck?.status === 'readable' && parsedDeck.record.deck.isSample) return true;
    }
    return false;
  }

  async function insertDeck(record: DeckRecord, options: SaveOptions = {}): Promise<void> {
    const deckId = record.deck.id;
    validateDeckId(deckId);
    if (await deckRecords.readDeck(deckId)) return;
    if (record.deck.isSample && (await hasSampleDeck())) return;

    validateChange(deckId, [], record);
    const copies = selectRequiredCopies([], record.people, options.imageCopies ?? []);
    await checkFreeSpace(storage, copies);

    await runWithCleanup(deckId, async () => {
      await storage.writeRecord(getDeckMarkerKey(deckId), MARKER_VALUE);
      await writeImages(storage, deckId, copies, options.onProgress);
      await deckRecords.writeDeck(record);
    });
  }

  async function modifyDeck(
    deckId: string,
    update: (latestRecord: DeckRecord) => DeckRecord,
    options: SaveOptions = {},
  ): Promise<void> {
    const parsedDeck = await deckRecords.readDeck(deckId);
    if (parsedDeck?.status !== 'readable') {
      const cause = parsedDeck?.cause ?? 'missing';
      throw new Error(`Deck cannot be updated: deckId=${deckId}, cause=${cause}`);
    }
    const previousPeople = parsedDeck.record.people;
    const record = update(parsedDeck.record);
    if (record === parsedDeck.record) return;

    validateChange(deckId, previousPeople, record);
    if (haveSameImages(previousPeople, record.people)) return deckRecords.writeDeck(record);

    const copies = selectRequiredCopies(previousPeople, record.people, options.imageCopies ?? []);
    await checkFreeSpace(storage, copies);

    await runWithCleanup(deckId, async () => {
      await writeImages(storage, deckId, copies, options.onProgress);
      await deckRecords.writeDeck(record);
    });
  }

  async function deleteDeck(deckId: string): Promise<void> {
    validateDeckId(deckId);
    await runWithCleanup(deckId, async () => {
      await storage.writeRecord(getDeckMarkerKey(deckId), MARKER_VALUE);
      await deckRecords.deleteDeck(deckId);
    });
  }

  /** Runs `change`, whose last step commits it, then deletes the files that are left unused. */
  async function runWithCleanup(deckId: string, change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } finally {
      await ignoreCleanupFailure(storage.deletePath(STAGING_DIRECTORY));
      await ignoreCleanupFailure(cleanUpDeck(storage, deckRecords, deckId));
    }
  }

  return {
    listDecks: () => queue.runRead(listDecks, { records: [], damagedDecks: [] }),
    insertDeck: (record, options) => queue.runWrite(() => insertDeck(record, options)),
    modifyDeck: (deckId, update, options) =>
      queue.runWrite(() => modifyDeck(deckId, update, options)),
    deleteDeck: (deckId) => queue.runWrite(() => deleteDeck(deckId)),
    deleteAllData: () => queue.deleteAllData(deckRecords.clearCache),
    cleanUpStorage: () => cleanUpStorage(storage, deckRecords, queue),
  };
}

function validateDeckId(deckId: string): void {
  if (!isValidId(deckId)) throw new Error(`Deck id is not a path segment: deckId=${deckId}`);
}
