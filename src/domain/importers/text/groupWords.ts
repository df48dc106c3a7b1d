import { estimateFontSize, getSizeRatio } from './fontSize';
import { repairLookalikes } from './repairLookalikes';
import type { TextLine } from './textLine';
import { getCenterY, getRight, uniteBoxes } from '../boxes';
import type { Word } from '../pageScan';
import { findBest, getMedian } from '../statistics';

/** Distances in this file are in ems. */
const MAX_WORD_GAP = 1.4;
const MAX_WORD_OVERLAP = 0.6;
const MAX_BASELINE_SHIFT = 0.6;
/** A taller box includes part of a photo or rule, so its center can be off the line. */
const MAX_WORD_HEIGHT = 1.3;
/** Words of very different sizes are not one line. Short words are too noisy to compare. */
const MAX_SIZE_RATIO = 1.9;
const MIN_MEASURABLE_LENGTH = 4;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

type SizedWord = { word: Word; fontSize: number };

/** `anchor` is the word whose box gives the chain's vertical position most reliably. */
type Chain = { words: Word[]; last: SizedWord; anchor: Word };

/** Returns the distance from `chain` to `next` in ems, or null if `next` cannot continue it. */
function getLinkDistance({ last, anchor }: Chain, next: SizedWord): number | null {
  const { fontSize } = last.word.text.length >= next.word.text.length ? last : next;
  const gap = (next.word.x - getRight(last.word)) / fontSize;
  const shift = Math.abs(getCenterY(anchor) - getCenterY(next.word)) / fontSize;
  const excessHeight = Math.max(0, Math.max(anchor.h, next.word.h) / fontSize - MAX_WORD_HEIGHT);
  const isOnLine = shift <= MAX_BASELINE_SHIFT + Math.min(excessHeight / 2, MAX_BASELINE_SHIFT);
  if (!isOnLine || gap > MAX_WORD_GAP || gap < -MAX_WORD_OVERLAP) return null;

  const shorterLength = Math.min(last.word.text.length, next.word.text.length);
  const isOtherSize = getSizeRatio(last.fontSize, next.fontSize) > MAX_SIZE_RATIO;
  return shorterLength >= MIN_MEASURABLE_LENGTH && isOtherSize ? null : shift + Math.abs(gap);
}

/** Chains each word to its left neighbor. Following neighbors also works on a skewed scan. */
export function groupWords(words: Word[]): Word[][] {
  const chains: Chain[] = [];
  let openChains: Chain[] = [];

  for (const word of [...words].sort((first, second) => first.x - second.x)) {
    const next = { word, fontSize: estimateFontSize([word]) };
    openChains = openChains.filter(
      ({ last }) => word.x - getRight(last.word) <= 2 * MAX_WORD_GAP * last.fontSize,
    );
    const chain = findBest(openChains, (open) => -(getLinkDistance(open, next) ?? Infinity));
    if (chain) {
      chain.words.push(word);
      chain.last = next;
      if (word.h <= Math.max(chain.anchor.h, MAX_WORD_HEIGHT * next.fontSize)) chain.anchor = word;
    } else {
      const newChain = { words: [word], last: next, anchor: word };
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
    text: repairLookalikes(orderedWords.map((word) => word.text).join(' ')),
    fontSize,
    wordConfidences: orderedWords.map((word) => word.confidence),
    spelling: 'unchecked',
  };
}
