import type { DeckRecord } from '@/domain/entities/deck';
import type { RecordStorage } from '@/domain/services/DeviceStorage';

import { commitRecord } from './commitRecord';
import { type ParsedDeck, parseDeck, serializeDeck } from './deckFormat';
import { DECK_KEY_PREFIX, extractDeckIds, getDeckKey } from './storageLayout';

export type DeckRecords = {
  listDeckIds(): Promise<string[]>;
  /** Returns null if the deck has no record. A failed read rejects, and is not cached. */
  readDeck(deckId: string): Promise<ParsedDeck | null>;
  writeDeck(record: DeckRecord): Promise<void>;
  deleteDeck(deckId: string): Promise<void>;
  clearCache(): void;
};

/** The deck records, each parsed once per launch. Call its methods only from the storage queue. */
export function createDeckRecords(storage: RecordStorage): DeckRecords {
  const parsedDecksById = new Map<string, ParsedDeck>();

  return {
    async listDeckIds() {
      return extractDeckIds(await storage.listRecordKeys(), DECK_KEY_PREFIX);
    },

    async readDeck(deckId) {
      const cachedDeck = parsedDecksById.get(deckId);
      if (cachedDeck) return cachedDeck;

      const json = await storage.readRecord(getDeckKey(deckId));
      if (json === null) return null;

      const parsedDeck = parseDeck(deckId, json);
      parsedDecksById.set(deckId, parsedDeck);
      return parsedDeck;
    },

    async writeDeck(record) {
      const deckId = record.deck.id;
      // If the commit rejects, the next read goes to storage.
      parsedDecksById.delete(deckId);
      await commitRecord(storage, getDeckKey(deckId), serializeDeck(record));
      parsedDecksById.set(deckId, { status: 'readable', record });
    },

    async deleteDeck(deckId) {
      parsedDecksById.delete(deckId);
      await commitRecord(storage, getDeckKey(deckId), null);
    },

    clearCache() {
      parsedDecksById.clear();
    },
  };
}
