import type { Pairing } from './pairFaces';
import { MIN_PLAUSIBLE_SCORE } from './rankNameLines';
import { getCenterY, getFaceSize, getRight, uniteBoxes } from '../boxes';
import { groupFaceRows } from '../groupFaceRows';
import type { CaptionLine } from '../names/captionLines';
import type { Box } from '../pageScan';
import { findBest, getMedian, groupItems } from '../statistics';

/** In face sizes: how far above or below a row's center its list can reach. */
const MAX_LIST_REACH = 1.8;
/** A page is a yearbook page only if it has a row this long. */
const MIN_ROW_LENGTH = 3;

function pairRow(
  row: Box[],
  lines: CaptionLine[],
  direction: 'left' | 'right',
  faceArea: Box,
): Pairing[] {
  const faceSize = getMedian(row.map(getFaceSize));
  const centerY = getMedian(row.map(getCenterY));
  const listLines = lines.filter(
    ({ box }) =>
      Math.abs(getCenterY(box) - centerY) <= MAX_LIST_REACH * faceSize &&
      (direction === 'left' ? getRight(box) < faceArea.x : box.x > getRight(faceArea)),
  );
  // With a name or a face missing, the order cannot tell whose name each one is.
  if (listLines.length !== row.length) return [];
  return listLines.flatMap((line, index) => {
    const face = row[index];
    // The line's neighbors in the list are other people's names, never the rest of this one.
    const separateLine = { ...line, previous: null, next: null };
    return face ? [{ face, line: separateLine, direction, isDoubtful: false }] : [];
  });
}

/** Pairs each row of faces with a list beside it that has one name per face, as in a yearbook. */
export function pairListedNames(faces: Box[], lines: CaptionLine[]): Pairing[] {
  const rows = groupFaceRows(faces);
  if (rows.every((row) => row.length < MIN_ROW_LENGTH)) return [];
  const faceArea = uniteBoxes(faces);
  const linesByRow = groupItems(
    lines.filter((line) => line.name.score >= MIN_PLAUSIBLE_SCORE && !line.continuesParagraph),
    ({ box }) => findBest(rows, (row) => -Math.abs(getCenterY(uniteBoxes(row)) - getCenterY(box))),
  );
  return rows.flatMap((row) => {
    const rowLines = linesByRow.get(row) ?? [];
    const leftPairings = pairRow(row, rowLines, 'left', faceArea);
    return leftPairings.length > 0 ? leftPairings : pairRow(row, rowLines, 'right', faceArea);
  });
}
