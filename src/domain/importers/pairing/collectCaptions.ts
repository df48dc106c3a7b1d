import { type Direction, getGap, getSideGap, isVertical, type Placement } from './placement';
import {
  getBottom,
  getCenterX,
  getCenterY,
  getFaceSize,
  getGapX,
  getGapY,
  getRight,
  padBox,
  uniteBoxes,
} from '../boxes';
import type { BoxSearch } from '../indexBoxes';
import { type CaptionLine, getFirstLine } from '../names/captionLines';
import type { Box } from '../pageScan';
import { getMedian, groupItems } from '../statistics';

/** The lines on one side of a face, up to the next face. The likeliest position of a name is first. */
export type Caption = { face: Box; direction: Direction; lines: CaptionLine[] };

/** In face sizes: the search area. It reaches past a half-length photo, and across a table row. */
const MAX_VERTICAL_GAP = 6;
const MAX_HORIZONTAL_GAP = 20;
const MAX_SIDE_GAP = 1.5;
/** A line is aligned with its own face, so distance across the direction counts this many times. */
const SIDE_DISTANCE_WEIGHT = 3;
/** In face sizes. Faces sit above the middle of their photos, and captions beside them do not. */
const PHOTO_CENTER_SHIFT = 0.15;
/** A name is not printed after more lines than this. */
const MAX_CAPTION_LINE_COUNT = 6;

/** In face sizes: how far from the usual offset a caption can start, and a stray stack does. */
const MAX_USUAL_DEVIATION = 0.35;
const MIN_STRAY_DEVIATION = 0.45;

type Stack = { lines: CaptionLine[]; box: Box };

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

function getSearchArea(face: Box, direction: Direction): Box {
  const size = getFaceSize(face);
  return isVertical(direction)
    ? padBox(face, MAX_SIDE_GAP * size, MAX_VERTICAL_GAP * size)
    : padBox(face, MAX_HORIZONTAL_GAP * size, MAX_SIDE_GAP * size);
}

function getDistance(placement: Placement): number {
  const { face, line, direction } = placement;
  // The start of a long left-aligned line is under its own photo, even if its end is not.
  const sideDistance = isVertical(direction)
    ? getSideGap(placement) +
      Math.abs((line.box.x + getCenterX(line.box)) / 2 - getCenterX(face)) / 2
    : Math.abs(getCenterY(line.box) - getCenterY(face) - PHOTO_CENTER_SHIFT * getFaceSize(face));
  return getGap(placement) + SIDE_DISTANCE_WEIGHT * sideDistance;
}

/** Gives each line to the face that it is closest to in `direction`. Lines stay in their order. */
function assignLines(
  faces: Box[],
  searchLines: BoxSearch<CaptionLine>,
  direction: Direction,
): CaptionLine[][] {
  const owners = new Map<CaptionLine, { face: Box; distance: number }>();
  const placementsByFace = faces.map((face) =>
    searchLines(getSearchArea(face, direction))
      .map((line) => ({ face, line, direction }))
      .filter(isOnSide),
  );
  for (const placement of placementsByFace.flat()) {
    const distance = getDistance(placement);
    const { face, line } = placement;
    if (distance < (owners.get(line)?.distance ?? Infinity)) owners.set(line, { face, distance });
  }
  return placementsByFace.map((placements) =>
    placements.filter(({ face, line }) => owners.get(line)?.face === face).map(({ line }) => line),
  );
}

/** Splits lines into stacks, ordered from the face outward. Each stack is ordered downward. */
function listStacks(face: Box, lines: CaptionLine[], direction: Direction): Stack[] {
  const stacks = [...groupItems(lines, getFirstLine).values()].map((stackLines) => ({
    lines: stackLines,
    box: uniteBoxes(stackLines.map(({ box }) => box)),
  }));
  if (isVertical(direction)) {
    const getStackDistance = ({ box }: Stack): number =>
      getGapY(face, box) + SIDE_DISTANCE_WEIGHT * Math.max(0, getGapX(face, box));
    return stacks.sort((first, second) => getStackDistance(first) - getStackDistance(second));
  }

  const outwardSign = direction === 'right' ? 1 : -1;
  return stacks.sort(({ box: first }, { box: second }) =>
    getGapX(first, second) < 0 ? first.y - second.y : outwardSign * (first.x - second.x),
  );
}

/** Returns the distance in points from the face's center down to the top of the stack. */
const getOffsetY = (face: Box, { box }: Stack): number => box.y - getCenterY(face);

/**
 * Skips stacks that come before the one at the usual offset, such as a table's header or the
 * print on a shirt. They would give every later line of the caption the wrong index.
 */
function skipStrayStacks(face: Box, stacks: Stack[], usualOffsetY: number): Stack[] {
  const deviations = stacks.map(
    (stack) => Math.abs(getOffsetY(face, stack) - usualOffsetY) / getFaceSize(face),
  );
  const usualIndex = deviations.findIndex((deviation) => deviation <= MAX_USUAL_DEVIATION);
  const hasStrayStart = (deviations[0] ?? 0) >= MIN_STRAY_DEVIATION;
  const isWeaker = getBestScore(stacks[0]) <= getBestScore(stacks[usualIndex]);
  return hasStrayStart && usualIndex > 0 && isWeaker ? stacks.slice(usualIndex) : stacks;
}

function getBestScore(stack: Stack | undefined): number {
  return Math.max(0, ...(stack?.lines ?? []).map(({ nameScore }) => nameScore));
}

/** Returns one caption per face. Each line is in at most one of them. */
export function collectCaptions(
  faces: Box[],
  searchLines: BoxSearch<CaptionLine>,
  direction: Direction,
): Caption[] {
  const linesByFace = assignLines(faces, searchLines, direction);
  const sides = faces.map((face, index) => ({
    face,
    stacks: listStacks(face, linesByFace[index] ?? [], direction),
  }));
  const usualOffsetY = getMedian(
    sides.flatMap(({ face, stacks }) => stacks.slice(0, 1).map((stack) => getOffsetY(face, stack))),
  );
  return sides.map(({ face, stacks }) => ({
    face,
    direction,
    lines: skipStrayStacks(face, stacks, usualOffsetY)
      .flatMap((stack) => stack.lines)
      .slice(0, MAX_CAPTION_LINE_COUNT),
  }));
}
