import { estimateFontSize, SPACE_WIDTH } from './fontSize';
import { getCenterX, getFaceSize, getGapX, getGapY, getRight, padBox, uniteBoxes } from '../boxes';
import { type BoxSearch, indexBoxes } from '../indexBoxes';
import type { Box, Word } from '../pageScan';
import { findBest, getMedian } from '../statistics';

/** A gap of this many ems, and this many times the line's usual space, separates two captions. */
const MIN_WIDE_GAP = 0.7;
const MIN_WIDE_GAP_RATIO = 1.9;
/** Between two faces, a gap needs to be only this many times the usual space. */
const MIN_BOUNDARY_GAP_RATIO = 1.35;
/** In face sizes: how far from a face its caption can be, and how far off center. */
const MAX_FACE_DISTANCE = 2.5;
const MAX_CENTER_OFFSET = 0.3;
/** In ems of gap width: the cost of a cut at a face's center instead of midway between two faces. */
const OFF_CENTER_COST = 0.4;

/** The space before `words[index]`. `width` is in ems. */
type Gap = { index: number; x: number; width: number };

function listGaps(words: Word[]): Gap[] {
  const fontSize = estimateFontSize(words);
  return words.flatMap((word, index) => {
    const previous = words[index - 1];
    if (!previous) return [];
    const x = (getRight(previous) + word.x) / 2;
    return [{ index, x, width: getGapX(previous, word) / fontSize }];
  });
}

function getUsualSpace(gaps: Gap[]): number {
  return Math.max(SPACE_WIDTH, gaps.length > 1 ? getMedian(gaps.map((gap) => gap.width)) : 0);
}

/** Returns the nearest row of faces directly above or below `line`, from left to right. */
function findSpannedFaces(line: Box, searchFaces: BoxSearch<Box>): Box[] {
  const nearFaces = searchFaces(line);
  const nearestFace = findBest(nearFaces, (face) => -getGapY(face, line));
  return nearFaces
    .filter((face) => nearestFace && getGapY(face, nearestFace) < 0)
    .sort((first, second) => first.x - second.x);
}

function splitAtWideGaps(words: Word[]): Word[][] {
  const gaps = listGaps(words);
  const minWidth = Math.max(MIN_WIDE_GAP, MIN_WIDE_GAP_RATIO * getUsualSpace(gaps));
  // A lone word beside a wide gap is more often a word whose box is too short than a caption.
  const cutGaps = gaps.slice(1, -1).filter((gap) => gap.width >= minWidth);
  const startIndexes = [0, ...cutGaps.map((gap) => gap.index)];
  return startIndexes.map((start, index) => words.slice(start, startIndexes[index + 1]));
}

function splitBetweenFaces(words: Word[], faces: Box[]): Word[][] {
  const [leftFace, rightFace] = faces;
  if (!leftFace || !rightFace) return [words];

  const [leftX, rightX] = [getCenterX(leftFace), getCenterX(rightFace)];
  const gaps = listGaps(words);
  const boundary = findBest(
    gaps.filter((gap) => gap.x > leftX && gap.x < rightX),
    (gap) =>
      gap.width - (OFF_CENTER_COST * Math.abs(2 * gap.x - leftX - rightX)) / (rightX - leftX),
  );
  if (!boundary) return splitBetweenFaces(words, faces.slice(1));

  const leftWords = words.slice(0, boundary.index);
  const centerOffset = Math.abs(getCenterX(uniteBoxes(leftWords)) - leftX) / getFaceSize(leftFace);
  const isWide = boundary.width >= MIN_BOUNDARY_GAP_RATIO * getUsualSpace(gaps);
  return isWide || centerOffset <= MAX_CENTER_OFFSET
    ? [leftWords, ...splitBetweenFaces(words.slice(boundary.index), faces.slice(1))]
    : splitBetweenFaces(words, faces.slice(1));
}

/** Splits each chain of words where it runs from one person's caption into the next. */
export function splitNeighbors(chains: Word[][], faces: Box[]): Word[][] {
  const searchFaces = indexBoxes(faces, (face) =>
    padBox(face, 0, MAX_FACE_DISTANCE * getFaceSize(face)),
  );
  return chains
    .flatMap((words) => splitBetweenFaces(words, findSpannedFaces(uniteBoxes(words), searchFaces)))
    .flatMap(splitAtWideGaps);
}
