import { touchesCutEdge } from './cutEdges';
import { mapFromRegion, type Rect } from '../../entities/geometry';
import { getArea, getFaceSize, getOverlapRatio, intersectBoxes, padBox } from '../boxes';
import { groupFaceRows } from '../groupFaceRows';
import type { Box, PageScan } from '../pageScan';

/** Two boxes that overlap by this share of the smaller one show the same face. */
const MIN_DUPLICATE_OVERLAP = 0.4;
/** In face sizes. A face this close to the edge of a tile may be cut by it. */
const CUT_MARGIN = 0.05;

/** Adds the faces detected in a render of `region`, except those that are cut or already known. */
export function mergeFaces(scan: PageScan, region: Box, faceRects: Rect[]): PageScan {
  const faces = [...scan.faces];
  for (const rect of faceRects) {
    const face = intersectBoxes(mapFromRegion(rect, region), region);
    const isCut = touchesCutEdge(
      padBox(face, CUT_MARGIN * getFaceSize(face)),
      region,
      scan.pageSize,
    );
    const isKnown = faces.some((known) => getOverlapRatio(known, face) >= MIN_DUPLICATE_OVERLAP);
    if (getArea(face) > 0 && !isCut && !isKnown) faces.push(face);
  }
  return { ...scan, faces: groupFaceRows(faces).flat() };
}
