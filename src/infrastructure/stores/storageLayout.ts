export const SCHEMA_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const DECK_KEY_PREFIX = 'deck:';

/** While this marker exists, a deck's directory may be deleted if the deck has no record. */
export const DECK_MARKER_KEY_PREFIX = 'marker:deck:';
/** While this marker exists, everything else in storage counts as deleted. */
export const DELETE_ALL_MARKER_KEY = 'marker:deleteAll';
export const MARKER_VALUE = '1';

/** Holds the images of the running save until all of them are copied. */
export const STAGING_DIRECTORY = 'staging';

/** An id becomes a path segment, so it cannot be empty or contain a separator or a dot. */
export function isValidId(id: string): boolean {
  return /^[\w-]+$/.test(id);
}

export function getDeckKey(deckId: string): string {
  return DECK_KEY_PREFIX + deckId;
}

export function getDeckMarkerKey(deckId: string): string {
  return DECK_MARKER_KEY_PREFIX + deckId;
}

export function extractDeckIds(keys: readonly string[], keyPrefix: string): string[] {
  return keys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length))
    .filter(isValidId);
}
