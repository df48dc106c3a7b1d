import { type ParsedName, parseName } from './parseName';
import { getCenterY, getGapX, getMisalignmentX } from '../boxes';
import { getSizeRatio } from '../text/fontSize';
import type { TextLine } from '../text/textLine';

/** A line with its possible name, and its neighbors in a stack of lines. */
export type CaptionLine = TextLine & {
  name: ParsedName;
  /** `name.score`, adjusted by what the rest of the page says about the line. */
  nameScore: number;
  /** Whether another line of the page has the same name. */
  isRepeated: boolean;
  /** Whether the line is inside a paragraph, where a name is that of somebody else. */
  continuesParagraph: boolean;
  previous: CaptionLine | null;
  next: CaptionLine | null;
};

/** In ems: the greatest distance between the centers of stacked lines, and between their edges. */
const MAX_LINE_PITCH = 2.1;
const MIN_LINE_PITCH = 0.5;
const MAX_MISALIGNMENT = 1.2;
/** In the lower line's ems. A large heading does not start the stack of a caption under it. */
const MAX_SMALL_LINE_PITCH = 4;
/** A line with this many words, or this many in lower case, is part of a sentence. */
const MIN_LONG_LINE_WORD_COUNT = 9;
const MIN_SENTENCE_WORD_COUNT = 3;
/** In ems. Lines of one paragraph are this close and this similar in size. */
const MAX_PARAGRAPH_PITCH = 1.75;
const MAX_PARAGRAPH_SIZE_RATIO = 1.18;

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
    const isUnderHeading = (pitch * upper.fontSize) / lower.fontSize > MAX_SMALL_LINE_PITCH;
    const isAdjacent = pitch >= MIN_LINE_PITCH && pitch <= MAX_LINE_PITCH && !isUnderHeading;
    if (!isAdjacent || lower.previous || getGapX(upper.box, lower.box) >= 0) continue;
    if (getMisalignmentX(upper.box, lower.box) <= MAX_MISALIGNMENT * upper.fontSize) return lower;
  }
  return null;
}

export function isSentence({ text }: TextLine): boolean {
  if (text.split(' ').length >= MIN_LONG_LINE_WORD_COUNT) return true;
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

/** Links lines into stacks and parses each as a name. `textLines` is ordered from top to bottom. */
export function createCaptionLines(textLines: TextLine[]): CaptionLine[] {
  const lines = textLines.map((line): CaptionLine => {
    const name = parseName(line.text);

    return {
      ...line,
      name,
      nameScore: name.score,
      isRepeated: false,
      continuesParagraph: false,
      previous: null,
      next: null,
    };
  });

  lines.forEach((upper, index) => {
    const lower = findLineBelow(lines, upper, index + 1);
    if (!lower) return;
    upper.next = lower;
    lower.previous = upper;
    lower.continuesParagraph = continuesParagraph(upper, lower);
  });

  return lines;
}

/** Returns the lines that are stacked directly under `line`, in order. */
export function listLinesBelow(line: CaptionLine): CaptionLine[] {
  return line.next ? [line.next, ...listLinesBelow(line.next)] : [];
}

export function getFirstLine(line: CaptionLine): CaptionLine {
  return line.previous ? getFirstLine(line.previous) : line;
}
