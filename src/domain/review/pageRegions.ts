import { FULL_RECT, type Rect } from '../entities/geometry';
import { intersectBoxes, padBox, uniteBoxes } from '../importers/boxes';

/** The margin around a face and its caption, in face sizes. It shows part of each neighbor. */
const CONTEXT_MARGIN = 1.2;

/** Returns the part of the page in which the user can see which caption belongs to a face. */
export function getContextRegion(faceRect: Rect, captionRect: Rect | null): Rect {
  const content = uniteBoxes([faceRect, captionRect ?? faceRect]);
  const region = padBox(content, faceRect.w * CONTEXT_MARGIN, faceRect.h * CONTEXT_MARGIN);
  return intersectBoxes(region, FULL_RECT);
}
