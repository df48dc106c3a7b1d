import type { JoinedName } from './names/joinWrappedName';
import type { Word } from './pageScan';
import type { TextLine } from './text/textLine';

/** A name without doubts, and the factor for each doubt. One doubt brings the review badge. */
const FULL_CONFIDENCE = 0.95;
const DOUBT_FACTOR = 0.55;

/** The least confidence of a well-read word. */
const MIN_WORD_CONFIDENCE = 0.8;
/** An engine with only a few levels also gives its middle level, 0.5, to correct words. */
const MIN_COARSE_WORD_CONFIDENCE = 0.5;
const COARSE_LEVELS = [0.3, 0.5, 1];
const LEVEL_TOLERANCE = 0.001;

/** Returns the least confidence at which the engine that read `words` can be trusted. */
export function getMinWordConfidence(words: Word[]): number {
  const isCoarse = words.every(({ confidence }) =>
    COARSE_LEVELS.some((level) => Math.abs(confidence - level) < LEVEL_TOLERANCE),
  );
  return isCoarse ? MIN_COARSE_WORD_CONFIDENCE : MIN_WORD_CONFIDENCE;
}

export function isReadingDoubtful(line: TextLine, minWordConfidence: number): boolean {
  if (line.spelling !== 'unchecked') return line.spelling !== 'confirmed';
  return Math.min(...line.wordConfidences) < minWordConfidence;
}

export function rateName(
  { lines, isJoinDoubtful }: JoinedName,
  isPairingDoubtful: boolean,
  minWordConfidence: number,
): number {
  const hasDoubtfulLine = lines.some((line) => isReadingDoubtful(line, minWordConfidence));
  const doubtCount = [isPairingDoubtful, isJoinDoubtful, hasDoubtfulLine].filter(Boolean).length;
  return FULL_CONFIDENCE * DOUBT_FACTOR ** doubtCount;
}
