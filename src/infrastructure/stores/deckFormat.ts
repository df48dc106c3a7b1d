import { z } from 'zod';

import { type DeckRecord, deckRecordSchema } from '@/domain/entities/deck';
import type { DamagedDeck } from '@/domain/repositories/DeckStore';

import { hasImagesInsideDeck } from './imagePaths';
import { SCHEMA_VERSION } from './storageLayout';

export type ParsedDeck =
  { status: 'readable'; record: DeckRecord } | { status: 'damaged'; cause: DamagedDeck['cause'] };

export const UNREADABLE_DECK: ParsedDeck = { status: 'damaged', cause: 'unreadable' };

/** Launch validates every person, and without a JIT the compiled parser is several times faster. */
const compiledRecordSchema = z.compile(deckRecordSchema);

const versionSchema = z.object({ schemaVersion: z.int().positive() });

/**
 * On iOS, AsyncStorage keeps a value of over 1,024 characters in its own file. If the value shrinks,
 * the library deletes that file before it writes the new value, and a crash between the two loses
 * it. Trailing spaces, which JSON ignores, keep every record above that length.
 */
const MIN_RECORD_LENGTH = 1025;

export function serializeDeck({ deck, people }: DeckRecord): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, deck, people }).padEnd(MIN_RECORD_LENGTH);
}

/** A record that names another deck, or an image outside its own directory, is unreadable. */
export function parseDeck(deckId: string, json: string): ParsedDeck {
  try {
    const storedValue: unknown = JSON.parse(json);
    const { schemaVersion } = versionSchema.parse(storedValue);
    if (schemaVersion > SCHEMA_VERSION) return { status: 'damaged', cause: 'newer_version' };

    return { status: 'readable', record: validateDeck(deckId, storedValue) };
  } catch {
    return UNREADABLE_DECK;
  }
}

/** Returns `value` as a record of the deck `deckId`, or throws. */
export function validateDeck(deckId: string, value: unknown): DeckRecord {
  const record = compiledRecordSchema.parse(value);
  if (record.deck.id !== deckId) {
    throw new Error(`Deck id mismatch: expected=${deckId}, actual=${record.deck.id}`);
  }
  const invalidPerson = record.people.find((person) => !hasImagesInsideDeck(person, deckId));
  if (invalidPerson) {
    throw new Error(
      `Image path is outside the deck directory: deckId=${deckId}, personId=${invalidPerson.id}`,
    );
  }
  return record;
}
