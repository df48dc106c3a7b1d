import {
  getBottom,
  getCenterX,
  getCenterY,
  getFaceSize,
  getGapX,
  getGapY,
  getRight,
} from '../boxes';
import type { CaptionLine } from '../names/captionLines';
import type { Box } from '../pageScan';
import { getSizeRatio } from '../text/fontSize';

/** Where a caption is, seen from its face. In order of preference. */
export const DIRECTIONS = ['below', 'above', 'right', 'left'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A line as the possible caption of a face. */
export type Placement = { face: Box; line: CaptionLine; direction: Direction };

/** In face heights: how far a caption can be from its face, unless the offset repeats. */
const MAX_SINGLE_FACE_GAP = 1.5;
/** In face sizes: how much two offsets differ when faces sit differently in their photos. */
const MAX_OFFSET_DIFFERENCE = 0.72;
const MAX_SIZE_RATIO = 1.35;

export function isVertical(direction: Direction): boolean {
  return direction === 'below' || direction === 'above';
}

/** Returns the distance in points from the face to the line, along the direction. */
export function getGap({ face, line, direction }: Placement): number {
  return isVertical(direction) ? getGapY(face, line.box) : getGapX(face, line.box);
}

/** Returns the distance in points across the direction, which is 0 if face and line overlap. */
export function getSideGap({ face, line, direction }: Placement): number {
  return Math.max(0, isVertical(direction) ? getGapX(face, line.box) : getGapY(face, line.box));
}

export function isNearFace(placement: Placement): boolean {
  return getGap(placement) <= MAX_SINGLE_FACE_GAP * placement.face.h;
}

/** Returns whether two captions have the same type size and the same offset from their faces. */
export function isSameOffset(first: Placement, second: Placement): boolean {
  if (first.direction !== second.direction) return false;
  if (getSizeRatio(first.line.fontSize, second.line.fontSize) > MAX_SIZE_RATIO) return false;

  const tolerance =
    (MAX_OFFSET_DIFFERENCE * (getFaceSize(first.face) + getFaceSize(second.face))) / 2;
  const agreesAt = (getEdge: (box: Box) => number, getCenter: (box: Box) => number): boolean => {
    const firstOffset = getEdge(first.line.box) - getCenter(first.face);
    const secondOffset = getEdge(second.line.box) - getCenter(second.face);
    return Math.abs(firstOffset - secondOffset) <= tolerance;
  };
  return (
    agreesAt(getBottom, getCenterY) &&
    (agreesAt((box) => box.x, getCenterX) ||
      agreesAt(getCenterX, getCenterX) ||
      agreesAt(getRight, getCenterX))
  );
}

export function mapDirections<Value>(
  getValue: (direction: Direction) => Value,
): Record<Direction, Value> {
  return {
    below: getValue('below'),
    above: getValue('above'),
    right: getValue('right'),
    left: getValue('left'),
  };
}
