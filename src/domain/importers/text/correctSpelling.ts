import { distance } from 'fastest-levenshtein';

import { chooseSpelling } from './chooseSpelling';
import {
  type EmbeddedText,
  findWordRuns,
  getWordKey,
  indexEmbeddedText,
  isEmbeddedTextUsable,
  type WordRun,
} from './embeddedText';
import type { TextLine } from './textLine';

/** Edit distances as a share of a line's length: for any match, and for a `confirmed` one. */
const MAX_EDIT_RATIO = 0.4;
const MAX_CONFIRMED_EDIT_RATIO = 0.25;
/** A line whose every word has this confidence is changed only by a `confirmed` match. */
const HIGH_CONFIDENCE = 0.9;
/** Only words of this length tell whether the embedded text agrees with the page. */
const MIN_TELLING_WORD_LENGTH = 4;
/** Two unread words can be a neighbor's whole name. */
const MAX_UNREAD_WORD_COUNT = 1;

const CAPITALIZED_WORD = /^\p{Lu}[\p{L}.'’-]*,?$/u;

type Match = { line: TextLine; runs: WordRun[] };

/** Orders by edit distance. Ties go to the run that also agrees in case, accents and punctuation. */
function matchLine(line: TextLine, embedded: EmbeddedText): Match {
  const isWellRead = Math.min(...line.wordConfidences) >= HIGH_CONFIDENCE;
  const maxEditRatio = isWellRead ? MAX_CONFIRMED_EDIT_RATIO : MAX_EDIT_RATIO;
  const spansLines = ({ start, end }: WordRun): number =>
    Number(embedded.words[start]?.lineIndex !== embedded.words[end - 1]?.lineIndex);
  const runs = findWordRuns(embedded, line.text, maxEditRatio).sort(
    (first, second) =>
      first.editDistance - second.editDistance ||
      spansLines(first) - spansLines(second) ||
      distance(first.text, line.text) - distance(second.text, line.text),
  );
  return { line, runs };
}

/** Closer matches come first, and then longer lines, whose position in the text is more certain. */
function compareMatches(first: Match, second: Match): number {
  const getEditRatio = ({ line, runs }: Match): number =>
    (runs[0]?.editDistance ?? line.text.length) / line.text.length;
  return (
    getEditRatio(first) - getEditRatio(second) || second.line.text.length - first.line.text.length
  );
}

/**
 * Gives each line its closest run, best matches first. A run that one line has taken cannot
 * change another, so one person's name never becomes a neighbor's.
 */
function assignRuns(matches: Match[], isTaken: boolean[]): Map<TextLine, WordRun> {
  const runsByLine = new Map<TextLine, WordRun>();

  for (const { line, runs } of [...matches].sort(compareMatches)) {
    const freeRuns = runs.filter(({ start, end }) => !isTaken.slice(start, end).includes(true));
    const exactRuns = runs.filter((run) => run.editDistance === 0);
    const run = freeRuns.find((free) => exactRuns.includes(free)) ?? exactRuns[0] ?? freeRuns[0];
    if (!run || isAmbiguous(run, freeRuns)) continue;
    isTaken.fill(true, run.start, run.end);
    runsByLine.set(line, run);
  }
  return runsByLine;
}

/** Returns whether other words elsewhere on the page are as close to the line as `run` is. */
function isAmbiguous(run: WordRun, runs: WordRun[]): boolean {
  return (
    run.editDistance > 0 &&
    runs.some(
      (other) =>
        other.editDistance === run.editDistance &&
        (other.start >= run.end || other.end <= run.start) &&
        getWordKey(other.text) !== getWordKey(run.text),
    )
  );
}

/**
 * Returns whether a capitalized word that no line took adjoins the run on its embedded line, or,
 * for a run of one word, ends the line before it.
 */
function hasUnreadNeighbor(
  { start, end }: WordRun,
  { words }: EmbeddedText,
  isTaken: boolean[],
): boolean {
  const isUnread = (index: number): boolean =>
    !isTaken[index] && CAPITALIZED_WORD.test(words[index]?.text ?? '');
  const endsLine = (index: number): boolean =>
    words[index]?.lineIndex !== words[index + 1]?.lineIndex;
  return (
    (isUnread(start - 1) && (!endsLine(start - 1) || end - start === 1)) ||
    (isUnread(end) && !endsLine(end - 1))
  );
}

/** Returns the run's whole embedded line if the rest is one word that was not read. */
function addUnreadWords(run: WordRun, embedded: EmbeddedText, isTaken: boolean[]): string {
  const { words } = embedded;
  const lineIndex = words[run.start]?.lineIndex;
  let { start, end } = run;
  while (words[start - 1]?.lineIndex === lineIndex && !isTaken[start - 1]) start -= 1;
  while (words[end]?.lineIndex === lineIndex && !isTaken[end]) end += 1;

  const isWholeLine = [start - 1, end].every((index) => words[index]?.lineIndex !== lineIndex);
  if (!isWholeLine || end - start > run.end - run.start + MAX_UNREAD_WORD_COUNT) return run.text;
  return words
    .slice(start, end)
    .map(({ text }) => text)
    .join(' ');
}

/** Corrects the lines' text from the page's embedded text, and sets their `spelling`. */
export function correctSpelling(lines: TextLine[], embeddedText: string | null): TextLine[] {
  if (embeddedText === null) return lines;
  const embedded = indexEmbeddedText(embeddedText);
  const tellingWords = lines
    .flatMap((line) => line.text.split(' '))
    .filter((word) => word.length >= MIN_TELLING_WORD_LENGTH);
  if (!isEmbeddedTextUsable(embedded, tellingWords)) return lines;

  const isTaken = embedded.words.map(() => false);
  const matches = lines.map((line) => matchLine(line, embedded));
  const runsByLine = assignRuns(matches, isTaken);

  return lines.map((line) => {
    const run = runsByLine.get(line);
    if (!run) return { ...line, spelling: 'absent' };
    if (hasUnreadNeighbor(run, embedded, isTaken)) {
      const text = chooseSpelling(line, addUnreadWords(run, embedded, isTaken));
      return { ...line, text, spelling: 'uncertain' };
    }
    const isClose = run.editDistance <= MAX_CONFIRMED_EDIT_RATIO * getWordKey(run.text).length;
    return {
      ...line,
      text: chooseSpelling(line, run.text),
      spelling: isClose ? 'confirmed' : 'uncertain',
    };
  });
}
