import type { Pairing } from './pairFaces';
import { MIN_FULL_NAME_SCORE } from './rankNameLines';
import { getCenterY, uniteBoxes } from '../boxes';
import { groupFaceRows } from '../groupFaceRows';
import { type CaptionLine, getPitch } from '../names/captionLines';
import { parseName } from '../names/parseName';
import type { Box } from '../pageScan';

/** Announces the list. It takes the rest of the announcement with it, up to a colon or bracket. */
const LIST_ANNOUNCEMENT =
  /\b(?:left to right|from (?:the )?left|l ?(?:to|[-–]) ?r)\b(?:[^:),]*[:)]+|,)?/i;
/** Finds a line that may hold the announcement, which can be split over several. */
const ANNOUNCEMENT_HINT = /\b(?:left|l ?(?:to|[-–]) ?r)\b/i;
const NAME_SEPARATOR = /[,;]|\s(?:and|&)\s/;
/** In ems: pieces this close in height are one row of text, and rows this close one paragraph. */
const MAX_ROW_SHIFT = 0.5;
const MAX_ROW_PITCH = 1.9;

/** Returns the paragraph that starts at `firstLine`'s height, in reading order. */
function collectParagraph(firstLine: CaptionLine, lines: CaptionLine[]): CaptionLine[] {
  const rows: CaptionLine[][] = [];
  let rowStart = firstLine;
  for (const line of lines.filter((other) => getPitch(firstLine, other) > -MAX_ROW_SHIFT)) {
    const pitch = getPitch(rowStart, line);
    if (pitch > MAX_ROW_PITCH) break;
    if (pitch > MAX_ROW_SHIFT || rows.length === 0) {
      rows.push([]);
      rowStart = line;
    }
    rows.at(-1)?.push(line);
  }
  return rows.flatMap((row) => row.sort((first, second) => first.box.x - second.box.x));
}

/** Returns nothing unless the paragraph at `firstLine` lists exactly one full name per face. */
function pairParagraph(faces: Box[], firstLine: CaptionLine, lines: CaptionLine[]): Pairing[] {
  const paragraph = collectParagraph(firstLine, lines);
  const [, listText = ''] = paragraph
    .map(({ text }) => text)
    .join(' ')
    .split(LIST_ANNOUNCEMENT);
  const entries = listText
    .split(NAME_SEPARATOR)
    .map((text) => ({ text: text.trim(), name: parseName(text) }))
    .filter(({ name }) => name.score >= MIN_FULL_NAME_SCORE);
  if (entries.length !== faces.length) return [];

  const box = uniteBoxes(paragraph.map((line) => line.box));
  // A caption can list the front row first, so the order of several rows is a guess.
  const isDoubtful = groupFaceRows(faces).length > 1;
  return entries.flatMap(({ text, name }, index) => {
    const face = faces[index];
    if (!face) return [];
    const line = {
      ...firstLine,
      box,
      text,
      name,
      nameScore: name.score,
      previous: null,
      next: null,
    };
    const direction = getCenterY(box) > getCenterY(face) ? 'below' : 'above';
    return [{ face, line, direction, isDoubtful }];
  });
}

/** Pairs faces with one caption that lists them all: "From left to right: Ada Okafor, Ben Silva". */
export function pairSharedCaption(faces: Box[], lines: CaptionLine[]): Pairing[] {
  const explanations = lines
    .filter(({ text }) => ANNOUNCEMENT_HINT.test(text))
    .map((line) => pairParagraph(faces, line, lines));
  return explanations.find((pairings) => pairings.length > 0) ?? [];
}
