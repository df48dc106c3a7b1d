import { getCenterY, getFaceSize } from './boxes';
import type { Box } from './pageScan';

/** In face sizes. A face whose center is this close below the previous one continues its row. */
const MAX_ROW_STEP = 0.7;

/** Returns the rows from top to bottom, each from left to right. */
export function groupFaceRows(faces: Box[]): Box[][] {
  const rows: Box[][] = [];
  for (const face of [...faces].sort((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1);
    const previous = row?.at(-1);
    const isSameRow =
      previous &&
      getCenterY(face) - getCenterY(previous) <
        MAX_ROW_STEP * Math.max(getFaceSize(face), getFaceSize(previous));
    if (row && isSameRow) row.push(face);
    else rows.push([face]);
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x));
}
