import {
  clampNumber,
  denormalizeRect,
  normalizeRect,
  type Rect,
  type Size,
} from '../entities/geometry';

// The functions marked 'worklet' also run on the UI thread, during gestures.

/** A square inside an image, in the same units as the image's `Size`. */
export type Square = { x: number; y: number; side: number };

/** Each coordinate is 0 for the left or top edge and 1 for the right or bottom edge. */
export type Corner = { x: 0 | 1; y: 0 | 1 };

export const CORNERS: Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

const MIN_SIDE_RATIO = 0.08;
const FACE_EXPANSION = 1.4;

function getMinSide(bounds: Size): number {
  'worklet';
  return Math.min(bounds.width, bounds.height) * MIN_SIDE_RATIO;
}

export function moveSquare(square: Square, deltaX: number, deltaY: number, bounds: Size): Square {
  'worklet';
  return {
    x: clampNumber(square.x + deltaX, 0, bounds.width - square.side),
    y: clampNumber(square.y + deltaY, 0, bounds.height - square.side),
    side: square.side,
  };
}

/** Scales around the center, then moves the square back inside `bounds`. */
export function scaleSquare(square: Square, factor: number, bounds: Size): Square {
  'worklet';
  const maxSide = Math.min(bounds.width, bounds.height);
  const side = clampNumber(square.side * factor, getMinSide(bounds), maxSide);
  const offset = (square.side - side) / 2;
  return moveSquare({ x: square.x, y: square.y, side }, offset, offset, bounds);
}

/** Drags `corner` while the opposite corner stays fixed. */
export function resizeSquare(
  square: Square,
  corner: Corner,
  deltaX: number,
  deltaY: number,
  bounds: Size,
): Square {
  'worklet';
  const anchorX = corner.x ? square.x : square.x + square.side;
  const anchorY = corner.y ? square.y : square.y + square.side;
  const maxSide = Math.min(
    corner.x ? bounds.width - anchorX : anchorX,
    corner.y ? bounds.height - anchorY : anchorY,
  );
  const growth = ((corner.x ? deltaX : -deltaX) + (corner.y ? deltaY : -deltaY)) / 2;
  const side = clampNumber(square.side + growth, getMinSide(bounds), maxSide);
  return { x: corner.x ? anchorX : anchorX - side, y: corner.y ? anchorY : anchorY - side, side };
}

/** Returns the corner within `radius` of a point. The middle of a small square hits none. */
export function findCorner(square: Square, x: number, y: number, radius: number): Corner | null {
  'worklet';
  const offsetX = x - (square.x + square.side / 2);
  const offsetY = y - (square.y + square.side / 2);
  const cornerDistance = Math.hypot(
    Math.abs(offsetX) - square.side / 2,
    Math.abs(offsetY) - square.side / 2,
  );
  if (cornerDistance > Math.min(radius, Math.hypot(offsetX, offsetY))) return null;
  return { x: offsetX < 0 ? 0 : 1, y: offsetY < 0 ? 0 : 1 };
}

/** A null `crop` gives the largest centered square. */
export function convertCropToSquare(crop: Rect | null, bounds: Size): Square {
  if (crop) {
    const { x, y, w } = denormalizeRect(crop, bounds);
    return { x, y, side: w };
  }
  const side = Math.min(bounds.width, bounds.height);
  return { x: (bounds.width - side) / 2, y: (bounds.height - side) / 2, side };
}

export function convertSquareToCrop({ x, y, side }: Square, bounds: Size): Rect {
  return normalizeRect({ x, y, w: side, h: side }, bounds);
}

/** Returns a crop centered on the largest of `faceRects`, or null if there is none. */
export function proposeCrop(faceRects: Rect[], imageSize: Size): Rect | null {
  const [faceRect] = [...faceRects].sort((left, right) => right.w * right.h - left.w * left.h);
  if (!faceRect) return null;
  const { x, y, w, h } = denormalizeRect(faceRect, imageSize);
  const side = (w + h) / 2;
  const faceSquare = { x: x + (w - side) / 2, y: y + (h - side) / 2, side };
  return convertSquareToCrop(scaleSquare(faceSquare, FACE_EXPANSION, imageSize), imageSize);
}
