import type { Word } from '../pageScan';
import { getSum } from '../statistics';

/** Typical advance widths in ems. The first matching pattern applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,:;'’|!]/, 0.26],
  [/[ftrJ()\-"“”/]/, 0.36],
  [/[mwMW@]/, 0.85],
  [/[\u2e80-\ud7af]/, 1],
  [/\p{Lu}/u, 0.68],
];
const DEFAULT_GLYPH_WIDTH = 0.54;

/** In ems. */
export const SPACE_WIDTH = 0.3;

const glyphWidthCache = new Map<string, number>();

function getGlyphWidth(character: string): number {
  let width = glyphWidthCache.get(character);
  if (width === undefined) {
    width = GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;
    glyphWidthCache.set(character, width);
  }
  return width;
}

/** Returns the approximate width of one word in ems. */
export function measureWord(text: string): number {
  return getSum([...text].map(getGlyphWidth));
}

/**
 * Estimates from widths, because heights differ between engines: some report the line's height,
 * some the ink's, and some include part of a neighboring photo.
 */
export function estimateFontSize(words: Word[]): number {
  return getSum(words.map((word) => word.w)) / getSum(words.map((word) => measureWord(word.text)));
}

/** Returns the larger size divided by the smaller. */
export function getSizeRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}
