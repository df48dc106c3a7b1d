import { type CaptionLine, getPitch, listLinesBelow } from './captionLines';
import { countNameWords } from './findNameInPhrase';
import { type ParsedName, parseName } from './parseName';
import { getMedian, getShare, getSum } from '../statistics';
import { getSizeRatio, measureWord, SPACE_WIDTH } from '../text/fontSize';

/** A name with all the lines that it is printed on. */
export type JoinedName = { name: ParsedName; lines: CaptionLine[]; isJoinDoubtful: boolean };

/** What the captions of a page show about wrapping. */
export type WrapStyle = {
  /** In points. No name's first line is wider, so the column is at least this wide. */
  maxLineWidth: number;
  /** How many lines follow a name that is not wrapped, or null if every name may be wrapped. */
  detailLineCount: number | null;
  /** The size of the first such line relative to the name's, or null if there is none. */
  detailSizeRatio: number | null;
  /** Whether given and family names have a line each. */
  hasOneWordPerLine: boolean;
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
const MIN_ONE_WORD_SHARE = 0.7;

/** Weights of the evidence for a join. A positive sum joins, and a sum near zero is doubtful. */
const EVIDENCE = {
  prior: -1,
  incompleteName: 1.5,
  oneWordContinuation: 1,
  nextWordFits: -3,
  extraLine: 2,
  noExtraLine: -1.5,
  sizeOfName: 2,
  sizeOfDetails: -3,
  repeatedText: -2,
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

const isOneWord = (line: CaptionLine): boolean =>
  countNameWords(line.name.words) === 1 && line.name.wordsAfterComma.length === 0;

/** `firstLines` holds the first line of each name on the page. */
export function detectWrapStyle(firstLines: CaptionLine[]): WrapStyle {
  const maxLineWidth = Math.max(0, ...firstLines.map((line) => line.box.w));
  const unwrappedLines = firstLines.filter((line) => {
    const next = findContinuation(line);
    return !next || wouldNextWordFit(line, next, maxLineWidth);
  });
  const sizeRatios = unwrappedLines.flatMap(({ next, fontSize }) =>
    next ? [next.fontSize / fontSize] : [],
  );
  const lineCounts = unwrappedLines.map((line) => listLinesBelow(line).length);
  return {
    maxLineWidth,
    detailLineCount: lineCounts.length > 0 ? getMedian(lineCounts) : null,
    detailSizeRatio: sizeRatios.length > 0 ? getMedian(sizeRatios) : null,
    hasOneWordPerLine:
      getShare(firstLines, (line) => isOneWord(line) && findContinuation(line) !== null) >=
      MIN_ONE_WORD_SHARE,
  };
}

function weighSize(sizeRatio: number, { detailSizeRatio }: WrapStyle): number {
  if (getSizeRatio(sizeRatio, 1) > MAX_WRAP_SIZE_RATIO) return EVIDENCE.sizeOfDetails;
  if (detailSizeRatio === null || getSizeRatio(detailSizeRatio, 1) < MIN_DISTINCT_SIZE_RATIO)
    return 0;
  const isNearerToName = getSizeRatio(sizeRatio, 1) < getSizeRatio(sizeRatio, detailSizeRatio);
  return isNearerToName ? EVIDENCE.sizeOfName : EVIDENCE.sizeOfDetails;
}

function weighJoin(
  name: ParsedName,
  line: CaptionLine,
  next: CaptionLine,
  style: WrapStyle,
): number {
  const isIncomplete = countNameWords(name.words) + name.wordsAfterComma.length < 2;
  const lastKind = (name.wordsAfterComma.at(-1) ?? name.words.at(-1))?.kind;
  const endsMidName = line.text.endsWith('-') || (isIncomplete && line.text.endsWith(','));
  if (endsMidName || lastKind === 'particle') return Infinity;
  if (isIncomplete && style.hasOneWordPerLine) return Infinity;

  const hasExtraLine = listLinesBelow(line).length > (style.detailLineCount ?? 0);
  return getSum([
    EVIDENCE.prior,
    isIncomplete ? EVIDENCE.incompleteName : 0,
    isOneWord(next) ? EVIDENCE.oneWordContinuation : 0,
    wouldNextWordFit(line, next, style.maxLineWidth) ? EVIDENCE.nextWordFits : 0,
    hasExtraLine ? EVIDENCE.extraLine : EVIDENCE.noExtraLine,
    next.nameScore < next.name.score ? EVIDENCE.repeatedText : 0,
    weighSize(next.fontSize / line.fontSize, style),
  ]);
}

/** Extends the name that starts on `firstLine` over the lines that continue it. */
export function joinWrappedName(firstLine: CaptionLine, style: WrapStyle): JoinedName {
  const joined = { name: firstLine.name, lines: [firstLine], isJoinDoubtful: false };
  let { text } = firstLine;
  let line = firstLine;
  while (joined.lines.length < MAX_NAME_LINE_COUNT) {
    const next = findContinuation(line);
    if (!next) break;
    const evidence = weighJoin(joined.name, line, next, style);
    joined.isJoinDoubtful ||= Math.abs(evidence) < MIN_CERTAIN_EVIDENCE;
    if (evidence <= 0) break;

    text += text.endsWith('-') ? next.text : ` ${next.text}`;
    joined.name = parseName(text);
    joined.lines.push(next);
    line = next;
  }
  return joined;
}
