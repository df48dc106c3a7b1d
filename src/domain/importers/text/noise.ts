import type { TextLine } from './textLine';
import { containsCenter, padBox } from '../boxes';
import { indexBoxes } from '../indexBoxes';
import type { Box, Word } from '../pageScan';
import { getMean } from '../statistics';

/** Recognizers see short words in the texture of photos, and are seldom confident of them. */
const MAX_NOISE_LENGTH = 2;
const MIN_SHORT_WORD_CONFIDENCE = 0.25;
/** A line that nothing confirms needs a word this long, or this confidence and fewer letters. */
const MIN_CONVINCING_WORD_LENGTH = 5;
const MIN_CONVINCING_CONFIDENCE = 0.8;
const MIN_LINE_LENGTH = 3;
/** Share of a face box on each side that a caption may overlap, since detectors add a margin. */
const FACE_MARGIN = 0.15;

const TWO_LETTER_NAME = /^\p{Lu}\p{Ll}$/u;
const TWO_CAPITALIZED_WORDS = /\p{Lu}\p{Ll}+,? \p{Lu}\p{Ll}{2}|\p{Lu}\p{Ll}{2},? \p{Lu}\p{Ll}/u;
const IDEOGRAPHIC_WORD = /[\u2e80-\ud7af]{2}/;

function countAlphanumerics(text: string): number {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length;
}

/** Removes words on faces, and short words that the recognizer doubts. */
export function removeNoiseWords(words: Word[], faces: Box[]): Word[] {
  const searchCores = indexBoxes(
    faces.map((face) => padBox(face, -FACE_MARGIN * face.w, -FACE_MARGIN * face.h)),
    (core) => core,
  );
  return words.filter(
    (word) =>
      (word.confidence >= MIN_SHORT_WORD_CONFIDENCE ||
        countAlphanumerics(word.text) > MAX_NOISE_LENGTH) &&
      !searchCores(word).some((core) => containsCenter(core, word)),
  );
}

/** Removes symbols from both ends of a line: bullets, icons, and edges of photos and tables. */
export function trimSymbols(words: Word[]): Word[] {
  const hasText = words.map((word) => countAlphanumerics(word.text) > 0);
  return words.slice(hasText.indexOf(true), hasText.lastIndexOf(true) + 1);
}

/** Returns whether `line` is print, as opposed to texture that was read as text. */
export function isPrintedLine({ text, spelling, wordConfidences }: TextLine): boolean {
  if (IDEOGRAPHIC_WORD.test(text)) return true;
  const length = countAlphanumerics(text);
  const isConfident = getMean(wordConfidences) >= MIN_CONVINCING_CONFIDENCE;
  if (length < MIN_LINE_LENGTH) {
    const isVerified = spelling === 'confirmed' || (spelling === 'unchecked' && isConfident);
    return isVerified && TWO_LETTER_NAME.test(text);
  }
  if (spelling === 'confirmed') return true;

  const wordLengths = text.split(' ').map(countAlphanumerics);
  const hasLongWord = Math.max(...wordLengths) >= MIN_CONVINCING_WORD_LENGTH;
  return hasLongWord || TWO_CAPITALIZED_WORDS.test(text) || isConfident;
}
