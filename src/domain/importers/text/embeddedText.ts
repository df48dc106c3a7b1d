import { distance } from 'fastest-levenshtein';

import { foldText } from '@/utils/text';

import { getShare } from '../statistics';

/** `key` is the form in which words are compared. */
export type EmbeddedWord = { text: string; key: string; lineIndex: number };

export type EmbeddedText = {
  words: EmbeddedWord[];
  /** Maps each three-character part of a key to the indexes of the words that contain it. */
  wordIndexesByTrigram: Map<string, number[]>;
};

/** The embedded words from `start` up to but not including `end`. */
export type WordRun = { start: number; end: number; text: string; editDistance: number };

/** A trigram in more words than this locates nothing. Skipping it keeps each search bounded. */
const MAX_TRIGRAM_FREQUENCY = 40;
/** How many of the best start positions are compared in full. */
const MAX_START_COUNT = 8;
/** A recognizer can split or merge words, so a run's word count may differ by this many. */
const MAX_WORD_COUNT_DIFFERENCE = 2;
/** Embedded text that has a smaller share of the well-read words is garbled or unrelated. */
const MIN_SHARED_WORD_SHARE = 0.3;

/** PDFium replaces a line-end hyphen and its line break with one of these characters. */
const LINE_END_HYPHEN = /[\ufffe\u0002]|\u00ad(?=[\r\n])/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

export function getWordKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

function listTrigrams(key: string): string[] {
  const paddedKey = `^${key}$`;
  return Array.from({ length: key.length }, (_, index) => paddedKey.slice(index, index + 3));
}

export function indexEmbeddedText(text: string): EmbeddedText {
  const words = text
    .normalize('NFKC')
    .replace(LINE_END_HYPHEN, '-\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u2010\u2011]/g, '-')
    .split(/[\r\n]+/)
    .flatMap((line, lineIndex) =>
      (line.match(/\S+/g) ?? []).map((word) => ({ text: word, key: getWordKey(word), lineIndex })),
    );

  const wordIndexesByTrigram = new Map<string, number[]>();
  words.forEach(({ key }, wordIndex) => {
    for (const trigram of listTrigrams(key)) {
      const wordIndexes = wordIndexesByTrigram.get(trigram);
      if (wordIndexes) wordIndexes.push(wordIndex);
      else wordIndexesByTrigram.set(trigram, [wordIndex]);
    }
  });
  return { words, wordIndexesByTrigram };
}

/** Returns whether the embedded text agrees with words that the recognizer read well. */
export function isEmbeddedTextUsable({ words }: EmbeddedText, recognizedWords: string[]): boolean {
  const keys = new Set(words.map((word) => word.key));
  return getShare(recognizedWords, (word) => keys.has(getWordKey(word))) >= MIN_SHARED_WORD_SHARE;
}

/** Each trigram of the line votes for the word index at which the line would have to start. */
function findStartIndexes({ wordIndexesByTrigram }: EmbeddedText, keys: string[]): number[] {
  const votes = new Map<number, number>();
  keys.forEach((key, keyIndex) => {
    for (const trigram of listTrigrams(key)) {
      const wordIndexes = wordIndexesByTrigram.get(trigram) ?? [];
      if (wordIndexes.length > MAX_TRIGRAM_FREQUENCY) continue;
      for (const wordIndex of wordIndexes) {
        const start = Math.max(0, wordIndex - keyIndex);
        votes.set(start, (votes.get(start) ?? 0) + 1);
      }
    }
  });
  const rankedVotes = [...votes].sort((first, second) => second[1] - first[1]);
  const bestVoteCount = rankedVotes[0]?.[1] ?? 0;
  const starts = rankedVotes
    .slice(0, MAX_START_COUNT)
    .filter(([, voteCount]) => 2 * voteCount >= bestVoteCount)
    .flatMap(([start]) => [start, start - 1, start + 1]);
  return [...new Set(starts)];
}

/** Returns the runs of whole words within `maxEditRatio` of `text`, ignoring case and accents. */
export function findWordRuns(
  embedded: EmbeddedText,
  text: string,
  maxEditRatio: number,
): WordRun[] {
  const keys = text.split(' ').map(getWordKey);
  const lineKey = keys.join('');
  const maxDistance = maxEditRatio * lineKey.length;
  const runs: WordRun[] = [];

  for (const start of findStartIndexes(embedded, keys)) {
    if (!embedded.words[start]?.key) continue;
    const words = embedded.words.slice(start, start + keys.length + MAX_WORD_COUNT_DIFFERENCE);
    let runKey = '';
    let runText = '';
    words.forEach((word, index) => {
      runKey += word.key;
      runText += index === 0 ? word.text : ` ${word.text}`;
      if (word.key === '' || Math.abs(runKey.length - lineKey.length) > maxDistance) return;
      const editDistance = distance(runKey, lineKey);
      if (editDistance > maxDistance) return;
      runs.push({ start, end: start + index + 1, text: runText, editDistance });
    });
  }
  return runs;
}
