import { isOneWordName } from './adjustNameScores';
import { type CaptionLine, getPitch, listLinesBelow } from './captionLines';
import { countNameWords, isCapitals } from './findNameInPhrase';
import { type ParsedName, parseName } from './parseName';
import { getMedian, getShare, getSum } from '../statistics';
import { getSizeRatio, measureWord, SPACE_WIDTH } from '../text/fontSize';

/** A name with all the lines that it is printed on. */
export type JoinedName = { name: ParsedName; lines: CaptionLine[]; isJoinDoubtful: boolean };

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
  /** Whether names stand apart from other words, as opposed to opening a sentence. */
  hasSeparateNames: boolean;
  /** Which phrase of a line usually holds the name: 1 for "Hamlet – Ada Okafor". */
  phraseIndex: number;
};

const MAX_NAME_LINE_COUNT = 3;
/** The lines of one name are this close, in ems, and this similar in size. */
const MAX_WRAP_PITCH = 1.8;
const MAX_WRAP_SIZE_RATIO = 1.22;
/** Details whose size differs from the name's by this ratio can be told from it by size. */
const MIN_DISTINCT_SIZE_RATIO = 1.13;
const MIN_CONTINUATION_SCORE = 0.28;
/** Allows for the error of a measured width. */
const FIT_TOLERANCE = 0.95;
const MIN_SEPARATE_NAME_SHARE = 0.85;
const MIN_TYPICAL_NAME_COUNT = 3;
const MIN_ONE_WORD_SHARE = 0.6;

/** Weights of the evidence for a join. A positive sum joins, and a sum near zero is doubtful. */
const EVIDENCE = {
  prior: -1,
  incompleteName: 1.5,
  oneWordContinuation: 1,
  nextWordFits: -3,
  extraLine: 2,
  extraLineWithoutDetails: 3.5,
  unknownLineCount: 1.2,
  noExtraLine: -1.5,
  sizeOfName: 2,
  sizeOfDetails: -3,
  repeatedText: -2,
  caseChange: -2,
};
const MIN_CERTAIN_EVIDENCE = 1;

/** Returns the next line if it can be the rest of the name that ends `line`. */
function findContinuation(line: CaptionLine): CaptionLine | null {
  const { next } = line;
  if (!next || !line.name.endsLine || getPitch(line, next) > MAX_WRAP_PITCH) return null;
  const [firstWord] = next.name.words;
  const isSuffix = firstWord?.kind === 'suffix';
  const startsWithName = firstWord && next.text.startsWith(firstWord.text);
  return startsWithName && (isSuffix || next.name.score >= MIN_CONTINUATION_SCORE) ? next : null;
}

function wouldNextWordFit(line: CaptionLine, next: CaptionLine, maxLineWidth: number): boolean {
  const wordWidth = SPACE_WIDTH + measureWord(next.text.split(' ')[0] ?? '');
  return line.box.w + wordWidth * line.fontSize < FIT_TOLERANCE * maxLineWidth;
}

/** `firstLines` holds the first line of each name on the page. */
export function detectCaptionStyle(firstLines: CaptionLine[]): CaptionStyle {
  const captionWidths = firstLines.map((line) =>
    Math.max(line.box.w, ...listLinesBelow(line).map(({ box }) => box.w)),
  );
  // One caption may have been merged with its neighbor, so the widest counts only by its name.
  const [, secondWidth = 0] = captionWidths.sort((first, second) => second - first);
  const maxLineWidth = Math.max(secondWidth, ...firstLines.map((line) => line.box.w));
  const shortLines = firstLines.filter((line) => {
    const next = findContinuation(line);
    return !next || wouldNextWordFit(line, next, maxLineWidth);
  });
  // Wrapping is the exception, so if nearly every name might wrap, the typical one does not.
  const isTypicalUnwrapped = shortLines.length <= 1 && firstLines.length >= MIN_TYPICAL_NAME_COUNT;
  const unwrappedLines = isTypicalUnwrapped ? firstLines : shortLines;
  const sizeRatios = unwrappedLines.flatMap(({ next, fontSize }) =>
    next ? [next.fontSize / fontSize] : [],
  );
  const lineCounts = unwrappedLines.map((line) => listLinesBelow(line).length);
  return {
    maxLineWidth,
    hasSeparateNames:
      getShare(firstLines, ({ name }) => !name.runsIntoText) >= MIN_SEPARATE_NAME_SHARE,
    phraseIndex: getMedian(firstLines.map(({ name }) => name.phraseIndex)),
    detailLineCount: lineCounts.length > 0 ? getMedian(lineCounts) : null,
    detailSizeRatio: sizeRatios.length > 0 ? getMedian(sizeRatios) : null,
    hasOneWordPerLine:
      getShare(firstLines, (line) => isOneWordName(line) && findContinuation(line) !== null) >=
      MIN_ONE_WORD_SHARE,
  };
}

function weighSize(sizeRatio: number, { detailSizeRatio }: CaptionStyle): number {
  if (getSizeRatio(sizeRatio, 1) > MAX_WRAP_SIZE_RATIO) return EVIDENCE.sizeOfDetails;
  if (detailSizeRatio === null || getSizeRatio(detailSizeRatio, 1) < MIN_DISTINCT_SIZE_RATIO)
    return 0;
  const isNearerToName = getSizeRatio(sizeRatio, 1) < getSizeRatio(sizeRatio, detailSizeRatio);
  return isNearerToName ? EVIDENCE.sizeOfName : EVIDENCE.sizeOfDetails;
}

function weighLineCount(line: CaptionLine, { detailLineCount }: CaptionStyle): number {
  if (detailLineCount === null) return EVIDENCE.unknownLineCount;
  if (detailLineCount === 0) return EVIDENCE.extraLineWithoutDetails;
  return listLinesBelow(line).length > detailLineCount ? EVIDENCE.extraLine : EVIDENCE.noExtraLine;
}

function weighJoin(
  name: ParsedName,
  line: CaptionLine,
  next: CaptionLine,
  style: CaptionStyle,
): number {
  const isIncomplete = countNameWords(name.words) + name.wordsAfterComma.length < 2;
  const lastKind = (name.wordsAfterComma.at(-1) ?? name.words.at(-1))?.kind;
  const endsMidName = line.text.endsWith('-') || (isIncomplete && line.text.endsWith(','));
  if (endsMidName || lastKind === 'particle') return Infinity;
  if (style.hasOneWordPerLine && !line.previous) return Infinity;

  return getSum([
    EVIDENCE.prior,
    isIncomplete ? EVIDENCE.incompleteName : 0,
    isOneWordName(next) ? EVIDENCE.oneWordContinuation : 0,
    wouldNextWordFit(line, next, style.maxLineWidth) ? EVIDENCE.nextWordFits : 0,
    weighLineCount(line, style),
    !isIncomplete && isCapitals(line.text) && !isCapitals(next.text) ? EVIDENCE.caseChange : 0,
    next.isRepeated ? EVIDENCE.repeatedText : 0,
    weighSize(next.fontSize / line.fontSize, style),
  ]);
}

/** Returns whether the name ends earlier than the style of the other names suggests. */
function mayBeCutShort({ name, lines }: JoinedName, style: CaptionStyle): boolean {
  return (
    (style.hasSeparateNames && name.runsIntoText) || (style.hasOneWordPerLine && lines.length === 1)
  );
}

/** Extends the name that starts on `firstLine` over the lines that continue it. */
export function joinWrappedName(firstLine: CaptionLine, style: CaptionStyle): JoinedName {
  const name = parseName(firstLine.text, style.phraseIndex);
  const joined = { name, lines: [firstLine], isJoinDoubtful: false };
  let { text } = firstLine;
  let line = firstLine;
  while (joined.lines.length < MAX_NAME_LINE_COUNT) {
    const next = findContinuation(line);
    if (!next) break;
    const evidence = weighJoin(joined.name, line, next, style);
    joined.isJoinDoubtful ||= Math.abs(evidence) < MIN_CERTAIN_EVIDENCE;
    if (evidence <= 0) break;

    text += text.endsWith('-') ? next.text : ` ${next.text}`;
    joined.name = parseName(text, style.phraseIndex);
    joined.lines.push(next);
    line = next;
  }
  return { ...joined, isJoinDoubtful: joined.isJoinDoubtful || mayBeCutShort(joined, style) };
}
