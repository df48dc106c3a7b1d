import { type ParsedName, parseName } from './parseName';
import { getCenterY, getGapX, getMisalignmentX } from '../boxes';
import { groupItems } from '../statistics';
import { getWordKey } from '../text/embeddedText';
import { getSizeRatio } from '../text/fontSize';
import type { TextLine } from '../text/textLine';

/** A line with its possible name, and its neighbors in a stack of lines. */
export type CaptionLine = TextLine & {
  name: ParsedName;
  /** `name.score`, adjusted by what the rest of the page says about the line. */
  nameScore: number;
  /** Whether the line is inside a paragraph, where a name is that of somebody else. */
  continuesParagraph: boolean;
  previous: CaptionLine | null;
  next: CaptionLine | null;
};

/** In ems: the greatest distance between the centers of stacked lines, and between their edges. */
const MAX_LINE_PITCH = 2.1;
const MIN_LINE_PITCH = 0.5;
const MAX_MISALIGNMENT = 1.2;
/** A line with this many lower-case words is part of a sentence. */
const MIN_SENTENCE_WORD_COUNT = 3;
/** In ems. Lines of one paragraph are this close and this similar in size. */
const MAX_PARAGRAPH_PITCH = 1.75;
const MAX_PARAGRAPH_SIZE_RATIO = 1.18;

/** Roles and employers repeat on a page, and names seldom do. By the number of occurrences. */
const REPETITION_FACTORS = [1, 1, 0.7, 0.4];
const MIN_REPETITION_FACTOR = 0.3;
/** Text that the embedded text lacks is usually part of a photo or logo. */
const ABSENT_TEXT_FACTOR = 0.7;

/** Returns the distance between the lines' centers in ems. */
export function getPitch(upper: TextLine, lower: TextLine): number {
  const fontSize = Math.max(upper.fontSize, lower.fontSize);
  return (getCenterY(lower.box) - getCenterY(upper.box)) / fontSize;
}

function findLineBelow(
  lines: CaptionLine[],
  upper: CaptionLine,
  start: number,
): CaptionLine | null {
  for (let index = start; index < lines.length; index += 1) {
    const lower = lines[index];
    if (!lower || lower.box.y - upper.box.y > 2 * MAX_LINE_PITCH * upper.fontSize) break;
    const pitch = getPitch(upper, lower);
    const isAdjacent = pitch >= MIN_LINE_PITCH && pitch <= MAX_LINE_PITCH;
    if (!isAdjacent || lower.previous || getGapX(upper.box, lower.box) >= 0) continue;
    if (getMisalignmentX(upper.box, lower.box) <= MAX_MISALIGNMENT * upper.fontSize) return lower;
  }
  return null;
}

function isSentence({ text }: TextLine): boolean {
  return (text.match(/(?:^| )\p{Ll}{2,}(?= |[,.]|$)/gu) ?? []).length >= MIN_SENTENCE_WORD_COUNT;
}

function continuesParagraph(upper: CaptionLine, lower: CaptionLine): boolean {
  const isInParagraph = upper.continuesParagraph || (isSentence(upper) && !upper.name.endsLine);
  return (
    isInParagraph &&
    getPitch(upper, lower) <= MAX_PARAGRAPH_PITCH &&
    getSizeRatio(upper.fontSize, lower.fontSize) <= MAX_PARAGRAPH_SIZE_RATIO
  );
}

function discountRepeatedLines(lines: CaptionLine[]): void {
  for (const group of groupItems(lines, ({ text }) => getWordKey(text)).values()) {
    const factor = REPETITION_FACTORS[group.length] ?? MIN_REPETITION_FACTOR;
    for (const line of group) line.nameScore *= factor;
  }
}

/** Links lines into stacks and scores each as a name. `textLines` is ordered from top to bottom. */
export function createCaptionLines(textLines: TextLine[]): CaptionLine[] {
  const lines = textLines.map((line): CaptionLine => {
    const name = parseName(line.text);
    const nameScore = name.score * (line.spelling === 'absent' ? ABSENT_TEXT_FACTOR : 1);
    return { ...line, name, nameScore, continuesParagraph: false, previous: null, next: null };
  });

  lines.forEach((upper, index) => {
    const lower = findLineBelow(lines, upper, index + 1);
    if (!lower) return;
    upper.next = lower;
    lower.previous = upper;
    lower.continuesParagraph = continuesParagraph(upper, lower);
  });
  discountRepeatedLines(lines);
  return lines;
}

/** Returns the lines that are stacked directly under `line`, in order. */
export function listLinesBelow(line: CaptionLine): CaptionLine[] {
  return line.next ? [line.next, ...listLinesBelow(line.next)] : [];
}

export function getFirstLine(line: CaptionLine): CaptionLine {
  return line.previous ? getFirstLine(line.previous) : line;
}
