import { clampNumber, type Rect } from '../entities/geometry';

/** The margin around a face and its caption, in face sizes. It shows part of each neighbor. */
const CONTEXT_MARGIN = 1.2;

/** Returns the part of the page in which the user can see which caption belongs to a face. */
export function getContextRegion(faceRect: Rect, captionRect: Rect | null): Rect {
  const caption = captionRect ?? faceRect;
  const marginX = faceRect.w * CONTEXT_MARGIN;
  const marginY = faceRect.h * CONTEXT_MARGIN;
  const left = clampNumber(Math.min(faceRect.x, caption.x) - marginX, 0, 1);
  const top = clampNumber(Math.min(faceRect.y, caption.y) - marginY, 0, 1);
  const right = clampNumber(
    Math.max(faceRect.x + faceRect.w, caption.x + caption.w) + marginX,
    0,
    1,
  );
  const bottom = clampNumber(
    Math.max(faceRect.y + faceRect.h, caption.y + caption.h) + marginY,
    0,
    1,
  );
  return { x: left, y: top, w: right - left, h: bottom - top };
}
