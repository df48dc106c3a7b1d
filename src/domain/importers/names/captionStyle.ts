import { isOneWordName } from './adjustNameScores';
import { type CaptionLine, getPitch, listLinesBelow } from './captionLines';
import { getFirstWordKind, type ParsedName } from './parseName';
import { getMedian, getShare } from '../statistics';
import { measureWord, SPACE_WIDTH } from '../text/fontSize';

/** What a set of captions shows about how their names are set. */
export type CaptionStyle = {
  /** In points. The captions' column is at least this wide. */
  maxLineWidth: number;
  /** How many lines follow a name that is not wrapped, or null if too few names show it. */
  detailLineCount: number | null;
  /** The size of the first such line relative to the name's, or null if there is none. */
  detailSizeRatio: number | null;
  /** Whether given and family names have a line each. */
  hasOneWordPerLine: boolean;
  /** Whether details follow the names on their lines, as in "Ada Okafor, Violin". */
  hasInlineDetails: boolean;
  /** Whether names stand apart from other words, as opposed to opening a sentence. */
  hasSeparateNames: boolean;
  /** Which phrase of a line usually holds the name: 1 for "Hamlet – Ada Okafor". */
  phraseIndex: number;
};

/** In ems. The lines of one name are this close. */
const MAX_WRAP_PITCH = 1.8;
const MIN_CONTINUATION_SCORE = 0.28;
/** Allows for the error of a measured width. */
const FIT_TOLERANCE = 0.95;
/** The share of the names that makes a style. Nearly all must stand apart for that style. */
const MIN_STYLE_SHARE = 0.6;
const MIN_SEPARATE_NAME_SHARE = 0.85;

export function hasInlineDetail({
  endsLine,
  wordsAfterComma,
  hasFinalBrackets,
}: ParsedName): boolean {
  return !endsLine || wordsAfterComma.length > 0 || hasFinalBrackets;
}

/** Returns the next line if it is near enough, and starts with a word that a name can contain. */
export function findNextNameLine(line: CaptionLine): CaptionLine | null {
  const { next } = line;
  if (!next || !line.name.endsLine || getPitch(line, next) > MAX_WRAP_PITCH) return null;
  const kind = getFirstWordKind(next.text);
  return kind && ['name', 'initial', 'particle', 'suffix', 'nickname'].includes(kind) ? next : null;
}

/** Returns whether the words that `line` starts with read as a name by themselves. */
export function startsWithName({ text, name }: CaptionLine): boolean {
  const [firstWord] = name.words;
  if (!firstWord || !text.startsWith(firstWord.text)) return false;
  return firstWord.kind === 'suffix' || name.score >= MIN_CONTINUATION_SCORE;
}

export function wouldNextWordFit(
  line: CaptionLine,
  next: CaptionLine,
  maxLineWidth: number,
): boolean {
  const wordWidth = SPACE_WIDTH + measureWord(next.text.split(' ')[0] ?? '');
  return line.box.w + wordWidth * line.fontSize < FIT_TOLERANCE * maxLineWidth;
}

function findContinuation(line: CaptionLine): CaptionLine | null {
  const next = findNextNameLine(line);
  return next && startsWithName(next) ? next : null;
}

function measureColumn(firstLines: CaptionLine[]): number {
  const captionWidths = firstLines.map((line) =>
    Math.max(line.box.w, ...listLinesBelow(line).map(({ box }) => box.w)),
  );
  // One caption may have been merged with its neighbor, so the widest counts only by its name.
  const [, secondWidth = 0] = captionWidths.sort((first, second) => second - first);
  return Math.max(secondWidth, ...firstLines.map((line) => line.box.w));
}

function selectUnwrappedLines(firstLines: CaptionLine[], maxLineWidth: number): CaptionLine[] {
  const shortLines = firstLines.filter((line) => {
    const next = findContinuation(line);
    return !next || wouldNextWordFit(line, next, maxLineWidth);
  });
  // Wrapping is the exception, so if nearly every name might wrap, the typical one does not.
  return shortLines.length <= 1 && firstLines.length > 1 ? firstLines : shortLines;
}

/** `firstLines` holds the first line of each name. */
export function detectCaptionStyle(firstLines: CaptionLine[]): CaptionStyle {
  const maxLineWidth = measureColumn(firstLines);
  const unwrappedLines = selectUnwrappedLines(firstLines, maxLineWidth);
  const sizeRatios = unwrappedLines.flatMap(({ next, fontSize }) =>
    next ? [next.fontSize / fontSize] : [],
  );
  const lineCounts = unwrappedLines.map((line) => listLinesBelow(line).length);
  const names = firstLines.map(({ name }) => name);
  return {
    maxLineWidth,
    detailLineCount: lineCounts.length > 0 ? getMedian(lineCounts) : null,
    detailSizeRatio: sizeRatios.length > 0 ? getMedian(sizeRatios) : null,
    hasOneWordPerLine:
      getShare(firstLines, (line) => isOneWordName(line) && findContinuation(line) !== null) >=
      MIN_STYLE_SHARE,
    hasInlineDetails: getShare(names, hasInlineDetail) >= MIN_STYLE_SHARE,
    hasSeparateNames:
      getShare(names, ({ runsIntoText }) => !runsIntoText) >= MIN_SEPARATE_NAME_SHARE,
    phraseIndex: getMedian(names.map(({ phraseIndex }) => phraseIndex)),
  };
}
