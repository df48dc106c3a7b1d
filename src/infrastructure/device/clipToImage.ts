import { clampNumber, type Rect } from '@/domain/entities/geometry';

/** Clips normalized boxes to their image, and drops those that have no area inside it. */
export function clipToImage<Box extends Rect>(boxes: Box[]): Box[] {
  return boxes.map(clipBox).filter(({ w, h }) => w > 0 && h > 0);
}

function clipBox<Box extends Rect>(box: Box): Box {
  const x = clampNumber(box.x, 0, 1);
  const y = clampNumber(box.y, 0, 1);
  const right = clampNumber(box.x + box.w, 0, 1);
  const bottom = clampNumber(box.y + box.h, 0, 1);
  return { ...box, x, y, w: right - x, h: bottom - y };
}
