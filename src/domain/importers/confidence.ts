import type { JoinedName } from './names/joinWrappedName';
import type { Word } from './pageScan';
import { getMedian } from './statistics';
import type { TextLine } from './text/textLine';

/** A name without doubts, and the factor for each doubt. One doubt brings the review badge. */
const FULL_CONFIDENCE = 0.95;
const DOUBT_FACTOR = 0.55;

/** Engines differ in their scale, so a word is doubtful this far below the page's typical word. */
const CONFIDENCE_MARGIN = 0.08;
const MIN_WORD_CONFIDENCE = 0.6;
/** Shorter words are often noise, and say little about the engine's scale. */
const MIN_TYPICAL_WORD_LENGTH = 4;
/** An engine with only a few levels also gives its middle level, 0.5, to correct words. */
const MIN_COARSE_WORD_CONFIDENCE = 0.5;
const COARSE_LEVELS = [0.3, 0.5, 1];
const LEVEL_TOLERANCE = 0.001;

/** Returns the least confidence at which the engine that read `words` can be trusted. */
export function getMinWordConfidence(words: Word[]): number {
  const isCoarse = words.every(({ confidence }) =>
    COARSE_LEVELS.some((level) => Math.abs(confidence - level) < LEVEL_TOLERANCE),
  );
  if (isCoarse) return MIN_COARSE_WORD_CONFIDENCE;
  const longWords = words.filter(({ text }) => text.length >= MIN_TYPICAL_WORD_LENGTH);
  const typicalConfidence = getMedian(longWords.map(({ confidence }) => confidence));
  return Math.max(MIN_WORD_CONFIDENCE, typicalConfidence - CONFIDENCE_MARGIN);
}

export function isReadingDoubtful(line: TextLine, minWordConfidence: number): boolean {
  if (line.spelling !== 'unchecked') return line.spelling !== 'confirmed';
  return Math.min(...line.wordConfidences) < minWordConfidence;
}

export function rateName(
  { name, lines, isJoinDoubtful }: JoinedName,
  isPairingDoubtful: boolean,
  minWordConfidence: number,
): number {
  const hasDoubtfulLine = lines.some((line) => isReadingDoubtful(line, minWordConfidence));
  // Without embedded text, nothing tells a one-word name from a name that was read in part.
  const mayBePartial =
    name.words.length + name.wordsAfterComma.length === 1 &&
    /^\p{Lu}/u.test(name.words[0]?.text ?? '') &&
    lines[0]?.spelling === 'unchecked';
  const doubts = [isPairingDoubtful, isJoinDoubtful, hasDoubtfulLine || mayBePartial];
  return FULL_CONFIDENCE * DOUBT_FACTOR ** doubts.filter(Boolean).length;
}
