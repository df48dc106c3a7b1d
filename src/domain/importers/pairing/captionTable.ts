import { type Caption, collectCaptions } from './collectCaptions';
import { type Direction, mapDirections } from './placement';
import { indexBoxes } from '../indexBoxes';
import type { CaptionLine } from '../names/captionLines';
import type { Box } from '../pageScan';

/** For each direction, the caption that each face would have there. */
export type CaptionTable = Record<Direction, Caption[]>;

export function createCaptionTable(faces: Box[], lines: CaptionLine[]): CaptionTable {
  const searchLines = indexBoxes(
    lines.filter((line) => !line.continuesParagraph),
    ({ box }) => box,
  );
  return mapDirections((direction) => collectCaptions(faces, searchLines, direction));
}

export function filterCaptionTable(
  table: CaptionTable,
  predicate: (line: CaptionLine) => boolean,
): CaptionTable {
  return mapDirections((direction) =>
    table[direction].map((caption) => ({ ...caption, lines: caption.lines.filter(predicate) })),
  );
}
