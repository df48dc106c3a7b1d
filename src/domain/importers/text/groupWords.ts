import { estimateFontSize, getSizeRatio } from './fontSize';
import type { TextLine } from './textLine';
import { getCenterY, getRight, uniteBoxes } from '../boxes';
import type { Word } from '../pageScan';
import { findBest, getMedian } from '../statistics';

/** Distances in this file are in ems. */
const MAX_WORD_GAP = 1.1;
const MAX_WORD_OVERLAP = 0.6;
const MAX_BASELINE_SHIFT = 0.6;
/** A taller box includes part of a photo or rule, so only its center is meaningful. */
const MAX_WORD_HEIGHT = 1.3;
/** Words of very different sizes are not one line. Short words are too noisy to compare. */
const MAX_SIZE_RATIO = 1.9;
const MIN_MEASURABLE_LENGTH = 4;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

type SizedWord = { word: Word; fontSize: number };

/** Returns the distance from `left` to `right` in ems, or null if they cannot be neighbors. */
function getLinkDistance(left: SizedWord, right: SizedWord): number | null {
  const { fontSize } = left.word.text.length >= right.word.text.length ? left : right;
  const shift = Math.abs(getCenterY(left.word) - getCenterY(right.word)) / fontSize;
  const gap = (right.word.x - getRight(left.word)) / fontSize;
  if (shift > MAX_BASELINE_SHIFT || gap > MAX_WORD_GAP || gap < -MAX_WORD_OVERLAP) return null;

  const shorterLength = Math.min(left.word.text.length, right.word.text.length);
  const isOtherSize = getSizeRatio(left.fontSize, right.fontSize) > MAX_SIZE_RATIO;
  return shorterLength >= MIN_MEASURABLE_LENGTH && isOtherSize ? null : shift + Math.abs(gap);
}

/** Chains each word to its left neighbor. Following neighbors also works on a skewed scan. */
export function groupWords(words: Word[]): Word[][] {
  type Chain = { words: Word[]; last: SizedWord };
  const chains: Chain[] = [];
  let openChains: Chain[] = [];

  for (const word of [...words].sort((first, second) => first.x - second.x)) {
    const last = { word, fontSize: estimateFontSize([word]) };
    openChains = openChains.filter(
      (chain) => word.x - getRight(chain.last.word) <= 2 * MAX_WORD_GAP * chain.last.fontSize,
    );
    const chain = findBest(openChains, (open) => -(getLinkDistance(open.last, last) ?? Infinity));
    if (chain) {
      chain.words.push(word);
      chain.last = last;
    } else {
      const newChain = { words: [word], last };
      chains.push(newChain);
      openChains.push(newChain);
    }
  }
  return chains.map((chain) => chain.words);
}

/** `words` is not empty, and is ordered from left to right. */
export function createLine(words: Word[]): TextLine {
  const fontSize = estimateFontSize(words);
  const regularWords = words.filter((word) => word.h <= MAX_WORD_HEIGHT * fontSize);
  const centerY = getMedian((regularWords.length > 0 ? regularWords : words).map(getCenterY));
  const { x, w } = uniteBoxes(words);
  const isRightToLeft = words.every((word) => RIGHT_TO_LEFT_LETTER.test(word.text));
  const orderedWords = isRightToLeft ? [...words].reverse() : words;

  return {
    box: { x, y: centerY - fontSize / 2, w, h: fontSize },
    text: orderedWords.map((word) => word.text).join(' '),
    fontSize,
    wordConfidences: orderedWords.map((word) => word.confidence),
    spelling: 'unchecked',
  };
}
