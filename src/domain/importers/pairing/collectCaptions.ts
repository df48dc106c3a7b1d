import { type Direction, getGap, getSideGap, isVertical, type Placement } from './placement';
import { getBottom, getCenterX, getCenterY, getFaceSize, getGapX, getRight } from '../boxes';
import { type CaptionLine, getFirstLine } from '../names/captionLines';
import type { Box } from '../pageScan';
import { findBest, groupItems } from '../statistics';

/** The lines on one side of a face, up to the next face. The likeliest position of a name is first. */
export type Caption = { face: Box; direction: Direction; lines: CaptionLine[] };

/** In face sizes: the search area. It reaches past a half-length photo, and across a table row. */
const MAX_VERTICAL_GAP = 6;
const MAX_HORIZONTAL_GAP = 14;
const MAX_SIDE_GAP = 1.5;
/** A line is aligned with its own face, so distance across the direction counts this many times. */
const SIDE_DISTANCE_WEIGHT = 3;
/** In face sizes. Faces sit above the middle of their photos, and captions beside them do not. */
const PHOTO_CENTER_SHIFT = 0.15;
/** A name is not printed after more lines than this. */
const MAX_CAPTION_LINE_COUNT = 6;

function isOnSide({ face, line: { box }, direction }: Placement): boolean {
  switch (direction) {
    case 'below':
      return getCenterY(box) > getBottom(face) - face.h / 4;
    case 'above':
      return getCenterY(box) < face.y + face.h / 4;
    case 'right':
      return box.x > getRight(face) - face.w / 4;
    case 'left':
      return getRight(box) < face.x + face.w / 4;
  }
}

/** Returns how close the line is to the face, or -Infinity if it is outside the search area. */
function getCloseness(placement: Placement): number {
  const { face, line, direction } = placement;
  const faceSize = getFaceSize(face);
  const sideGap = getSideGap(placement);
  if (sideGap > MAX_SIDE_GAP * faceSize || !isOnSide(placement)) return -Infinity;
  const gap = getGap(placement);
  if (gap > (isVertical(direction) ? MAX_VERTICAL_GAP : MAX_HORIZONTAL_GAP) * faceSize) {
    return -Infinity;
  }

  // The start of a long left-aligned line is under its own photo, even if its end is not.
  const sideDistance = isVertical(direction)
    ? sideGap + Math.abs((line.box.x + getCenterX(line.box)) / 2 - getCenterX(face)) / 2
    : Math.abs(getCenterY(line.box) - getCenterY(face) - PHOTO_CENTER_SHIFT * faceSize);
  return -(gap + SIDE_DISTANCE_WEIGHT * sideDistance);
}

/** Orders stacks from the face outward, and the lines of each stack from top to bottom. */
function orderLines(lines: CaptionLine[], direction: Direction): CaptionLine[] {
  if (direction === 'below') return lines;
  const stacks = [...groupItems(lines, getFirstLine)];
  if (direction === 'above') return stacks.reverse().flatMap(([, stackLines]) => stackLines);

  const outwardSign = direction === 'right' ? 1 : -1;
  return stacks
    .sort(([first], [second]) =>
      getGapX(first.box, second.box) < 0
        ? first.box.y - second.box.y
        : outwardSign * (first.box.x - second.box.x),
    )
    .flatMap(([, stackLines]) => stackLines);
}

/** Gives each line to the face that it is closest to in `direction`. Returns one caption per face. */
export function collectCaptions(
  faces: Box[],
  lines: CaptionLine[],
  direction: Direction,
): Caption[] {
  const linesByFace = groupItems(
    lines.filter((line) => !line.continuesParagraph),
    (line) => findBest(faces, (face) => getCloseness({ face, line, direction })),
  );
  return faces.map((face) => ({
    face,
    direction,
    lines: orderLines(linesByFace.get(face) ?? [], direction).slice(0, MAX_CAPTION_LINE_COUNT),
  }));
}
