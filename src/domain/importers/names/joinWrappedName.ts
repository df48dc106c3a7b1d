import { endsInPartialName } from './adjustNameScores';
import { type CaptionLine, listLinesBelow } from './captionLines';
import {
  type CaptionStyle,
  findNextNameLine,
  hasInlineDetail,
  startsWithName,
  wouldNextWordFit,
} from './captionStyle';
import { countNameWords, isCapitals } from './findNameInPhrase';
import { type ParsedName, parseName } from './parseName';
import { getSum } from '../statistics';
import { getSizeRatio } from '../text/fontSize';

/** A name with all the lines that it is printed on. */
export type JoinedName = { name: ParsedName; lines: CaptionLine[]; isJoinDoubtful: boolean };

/** The break after `line`, which ends the part of the name that is known so far. */
type LineBreak = { name: ParsedName; line: CaptionLine; next: CaptionLine };

const MAX_NAME_LINE_COUNT = 3;
/** The lines of one name are this similar in size. */
const MAX_WRAP_SIZE_RATIO = 1.22;
/** Details whose size differs from the name's by this ratio can be told from it by size. */
const MIN_DISTINCT_SIZE_RATIO = 1.13;

/** Weights of the evidence for a join. A positive sum joins, and a sum near zero is doubtful. */
const EVIDENCE = {
  prior: -1.7,
  incompleteName: 2.5,
  oneWordContinuation: 1,
  nextWordFits: -3,
  repeatedText: -2,
  caseChange: -2,
  sizeOfName: 2,
  sizeOfDetails: -3,
  /** By the number of lines under the name, compared with the other captions. */
  extraLine: 2,
  extraLineWithoutDetails: 4,
  noExtraLine: -1.5,
  unknownLineCount: 1.8,
  /** The details that the other names have on their own line follow the continuation. */
  inlineDetailFollows: 3,
};
const MIN_CERTAIN_EVIDENCE = 1;

function weighSize({ line, next }: LineBreak, { detailSizeRatio }: CaptionStyle): number {
  const sizeRatio = next.fontSize / line.fontSize;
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

function weighJoin(lineBreak: LineBreak, style: CaptionStyle): number {
  const { name, line, next } = lineBreak;
  const isDetailDeferred =
    style.hasInlineDetails && !hasInlineDetail(name) && hasInlineDetail(next.name);
  const isIncomplete = countNameWords(name.words) + name.wordsAfterComma.length < 2;
  const lastKind = (name.wordsAfterComma.at(-1) ?? name.words.at(-1))?.kind;
  if (line.text.endsWith('-') || lastKind === 'particle') return Infinity;
  if (!line.previous && endsInPartialName(line) && hasInlineDetail(next.name)) return Infinity;
  if (!startsWithName(next) && !isDetailDeferred) return -Infinity;
  if (isIncomplete && line.text.endsWith(',')) return Infinity;
  if (style.hasOneWordPerLine && !line.previous) return Infinity;

  const changesCase =
    !isIncomplete && isCapitals(line.text) && !isCapitals(next.text.split(' ')[0] ?? '');
  return getSum([
    EVIDENCE.prior,
    isIncomplete ? EVIDENCE.incompleteName : 0,
    countNameWords(next.name.words) <= 1 ? EVIDENCE.oneWordContinuation : 0,
    wouldNextWordFit(line, next, style.maxLineWidth) ? EVIDENCE.nextWordFits : 0,
    next.isRepeated ? EVIDENCE.repeatedText : 0,
    changesCase ? EVIDENCE.caseChange : 0,
    weighSize(lineBreak, style),
    isDetailDeferred ? EVIDENCE.inlineDetailFollows : weighLineCount(line, style),
  ]);
}

/** Returns whether the name ends at a misread word, or earlier than the other names suggest. */
function mayBeCutShort({ name, lines }: JoinedName, style: CaptionStyle): boolean {
  return (
    name.precedesGarbledWord ||
    (style.hasSeparateNames && name.runsIntoText) ||
    (style.hasOneWordPerLine && lines.length === 1)
  );
}

/** Extends the name that starts on `firstLine` over the lines that continue it. */
export function joinWrappedName(firstLine: CaptionLine, style: CaptionStyle): JoinedName {
  let { text } = firstLine;
  let line = firstLine;
  const joined = { name: parseName(text, style.phraseIndex), lines: [line], isJoinDoubtful: false };
  while (joined.lines.length < MAX_NAME_LINE_COUNT) {
    const next = findNextNameLine(line);
    if (!next) break;
    const evidence = weighJoin({ name: joined.name, line, next }, style);
    joined.isJoinDoubtful ||= Math.abs(evidence) < MIN_CERTAIN_EVIDENCE;
    if (evidence <= 0) break;

    text += text.endsWith('-') ? next.text : ` ${next.text}`;
    joined.name = parseName(text, style.phraseIndex);
    joined.lines.push(next);
    line = next;
  }
  return { ...joined, isJoinDoubtful: joined.isJoinDoubtful || mayBeCutShort(joined, style) };
}
