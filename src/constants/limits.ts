export const MAX_PDF_PAGE_COUNT = 100;
export const MAX_PDF_BYTES = 200_000_000;
export const MAX_RENDER_PIXELS = 16_000_000;
export const MAX_PEOPLE_PER_DECK = 500;

/** Text limits, in Unicode code points. */
export const MAX_DECK_NAME_LENGTH = 60;
export const MAX_PERSON_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 120;

/** Longest side of a stored original and of a thumbnail, in pixels. */
export const MAX_ORIGINAL_SIDE = 2048;
export const MAX_THUMBNAIL_SIDE = 400;

/** A candidate whose `confidence` is below this value gets the "Check name" badge. */
export const BADGE_CONFIDENCE_THRESHOLD = 0.6;
