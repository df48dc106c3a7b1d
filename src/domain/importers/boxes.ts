import type { Box } from './pageScan';
import type { Size } from '../entities/geometry';

export const getRight = (box: Box): number => box.x + box.w;
export const getBottom = (box: Box): number => box.y + box.h;
export const getCenterX = (box: Box): number => box.x + box.w / 2;
export const getCenterY = (box: Box): number => box.y + box.h / 2;
export const getArea = (box: Box): number => box.w * box.h;

/** The unit of distances from a face. Unlike its height, it is similar for tall and square boxes. */
export const getFaceSize = (face: Box): number => (face.w + face.h) / 2;

export function getPageBox({ width, height }: Size): Box {
  return { x: 0, y: 0, w: width, h: height };
}

export function createBox(left: number, top: number, right: number, bottom: number): Box {
  return { x: left, y: top, w: Math.max(0, right - left), h: Math.max(0, bottom - top) };
}

/** Returns the horizontal distance between two boxes, which is negative if they overlap. */
export function getGapX(first: Box, second: Box): number {
  return Math.max(first.x, second.x) - Math.min(getRight(first), getRight(second));
}

/** Returns the vertical distance between two boxes, which is negative if they overlap. */
export function getGapY(first: Box, second: Box): number {
  return Math.max(first.y, second.y) - Math.min(getBottom(first), getBottom(second));
}

/** Returns the intersection's share of the smaller box. */
export function getOverlapRatio(first: Box, second: Box): number {
  const area = Math.max(0, -getGapX(first, second)) * Math.max(0, -getGapY(first, second));
  return area === 0 ? 0 : area / Math.min(getArea(first), getArea(second));
}

export function containsCenter(outer: Box, inner: Box): boolean {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.x && x <= getRight(outer) && y >= outer.y && y <= getBottom(outer);
}

/** Returns the smallest box that contains all of `boxes`, which must not be empty. */
export function uniteBoxes(boxes: Box[]): Box {
  return createBox(
    Math.min(...boxes.map((box) => box.x)),
    Math.min(...boxes.map((box) => box.y)),
    Math.max(...boxes.map(getRight)),
    Math.max(...boxes.map(getBottom)),
  );
}

export function intersectBoxes(first: Box, second: Box): Box {
  return createBox(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(getRight(first), getRight(second)),
    Math.min(getBottom(first), getBottom(second)),
  );
}

export function padBox({ x, y, w, h }: Box, paddingX: number, paddingY = paddingX): Box {
  return { x: x - paddingX, y: y - paddingY, w: w + 2 * paddingX, h: h + 2 * paddingY };
}

/** Returns the least distance between the left edges, the centers or the right edges. */
export function getMisalignmentX(first: Box, second: Box): number {
  return Math.min(
    Math.abs(first.x - second.x),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(getRight(first) - getRight(second)),
  );
}
