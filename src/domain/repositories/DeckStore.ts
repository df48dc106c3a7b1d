import type { DeckRecord } from '../entities/deck';

/** A stored record that this version cannot open. It is kept until the user deletes it. */
export type DamagedDeck = { deckId: string; cause: 'unreadable' | 'newer_version' };

export type DeckListing = { records: DeckRecord[]; damagedDecks: DamagedDeck[] };

/** A cache file that a change adds to a deck, at a `path` from `getImagePath`. */
export type ImageCopy = { sourceUri: string; path: string };

export type SaveOptions = {
  imageCopies?: ImageCopy[];
  /** Receives the completed fraction of the save, 0–1. */
  onProgress?: (fraction: number) => void;
};

/**
 * Changes run one at a time, in call order, and each is atomic: if it rejects, the old state is
 * whole, and if it resolves, the new one is. A change with images can reject with
 * `LowStorageError`, and one that adds people with `DeckFullError`.
 */
export interface DeckStore {
  /** Includes the changes requested before this call. An unchanged record keeps its identity. */
  listDecks(): Promise<DeckListing>;
  /** Does nothing if a deck with this id exists, so a repeated save creates no duplicate. */
  insertDeck(record: DeckRecord, options?: SaveOptions): Promise<void>;
  /** Applies `update` to the latest record, then deletes the images that it no longer uses. */
  modifyDeck(
    deckId: string,
    update: (latestRecord: DeckRecord) => DeckRecord,
    options?: SaveOptions,
  ): Promise<void>;
  /** Deletes a damaged deck too. */
  deleteDeck(deckId: string): Promise<void>;
  /** Deletes every deck, every image and the settings. */
  deleteAllData(): Promise<void>;
  /** Completes or reverts interrupted changes, and deletes images that no record uses. */
  cleanUpStorage(): Promise<void>;
}

export const DECKS_DIRECTORY = 'decks';

export function getDeckDirectory(deckId: string): string {
  return `${DECKS_DIRECTORY}/${deckId}`;
}

/** `imageId` is new for every file, so an image cache never shows an older picture for a path. */
export function getImagePath(deckId: string, imageId: string): string {
  return `${getDeckDirectory(deckId)}/${imageId}.jpg`;
}
