import type { Pairing } from './pairFaces';
import { isSameOffset, isVertical } from './placement';
import { MIN_PLAUSIBLE_SCORE } from './rankNameLines';
import {
  containsCenter,
  getCenterX,
  getCenterY,
  getGapY,
  getOverlapRatio,
  getPageBox,
  getRight,
} from '../boxes';
import { type CaptionLine, getFirstLine } from '../names/captionLines';
import type { Box, PageScan } from '../pageScan';
import { findBest, getMedian } from '../statistics';
import { getSizeRatio } from '../text/fontSize';

/** A name that is printed like the page's other names, with the position of its missing face. */
export type FacelessName = {
  line: CaptionLine;
  expectedFace: Box;
  /** Whether the name is aligned with paired names. Otherwise it may be other text. */
  isInGrid: boolean;
};

const MAX_SIZE_RATIO = 1.2;
/** In ems. Captions in one column are aligned this closely. */
const MAX_MISALIGNMENT = 1;
/** A silhouette may carry a label such as "No photo", but more text is not a photo. */
const MAX_LINE_COUNT_IN_PHOTO = 1;

const EDGE_GETTERS = [getCenterX, (box: Box) => box.x, getRight];

/** Returns the edge by which the captions are aligned: the one whose offset varies least. */
function findAlignedEdge(pairings: Pairing[]): (box: Box) => number {
  const getSpread = (getEdge: (box: Box) => number): number => {
    const offsets = pairings.map(({ face, line }) => getEdge(line.box) - getCenterX(face));
    const median = getMedian(offsets);
    return getMedian(offsets.map((offset) => Math.abs(offset - median)));
  };
  return findBest(EDGE_GETTERS, (getEdge) => -getSpread(getEdge)) ?? getCenterX;
}

function getLineIndex(line: CaptionLine): number {
  return line.previous ? getLineIndex(line.previous) + 1 : 0;
}

/** Returns a function that gives the face position that `pairings` imply for a line. */
function createFacePredictor(pairings: Pairing[]): (line: CaptionLine) => Box {
  const getEdge = findAlignedEdge(pairings);
  const w = getMedian(pairings.map(({ face }) => face.w));
  const h = getMedian(pairings.map(({ face }) => face.h));
  const offsetX = getMedian(pairings.map(({ face, line }) => getCenterX(face) - getEdge(line.box)));
  const offsetY = getMedian(pairings.map(({ face, line }) => getCenterY(face) - line.box.y));
  return ({ box }) => ({ x: getEdge(box) + offsetX - w / 2, y: box.y + offsetY - h / 2, w, h });
}

/** Finds the names of people whose photo is a silhouette, or whose face the detector missed. */
export function findFacelessNames(
  { faces, pageSize }: PageScan,
  lines: CaptionLine[],
  allPairings: Pairing[],
): FacelessName[] {
  const [model] = allPairings;
  if (!model) return [];
  const pairings = allPairings.filter((pairing) => isSameOffset(pairing, model));
  const predictFace = createFacePredictor(pairings);
  const getEdge = findAlignedEdge(pairings);
  const fontSize = getMedian(pairings.map(({ line }) => line.fontSize));
  const lineIndex = getMedian(pairings.map(({ line }) => getLineIndex(line)));
  const takenBoxes = new Set(allPairings.map(({ line }) => getFirstLine(line).box));

  const isInGrid = ({ box }: CaptionLine): boolean =>
    pairings.some(
      ({ line }) =>
        (isVertical(model.direction) && getGapY(line.box, box) < 0) ||
        Math.abs(getEdge(line.box) - getEdge(box)) <= MAX_MISALIGNMENT * fontSize,
    );
  const isVacant = (expectedFace: Box): boolean =>
    containsCenter(getPageBox(pageSize), expectedFace) &&
    faces.every((face) => getOverlapRatio(face, expectedFace) === 0) &&
    lines.filter(({ box }) => getOverlapRatio(box, expectedFace) > 0).length <=
      MAX_LINE_COUNT_IN_PHOTO;

  const names = lines
    .filter((line) => line.nameScore >= MIN_PLAUSIBLE_SCORE && !line.continuesParagraph)
    .filter((line) => !takenBoxes.has(getFirstLine(line).box) && getLineIndex(line) === lineIndex)
    .filter((line) => getSizeRatio(line.fontSize, fontSize) <= MAX_SIZE_RATIO)
    .map((line) => ({ line, expectedFace: predictFace(line), isInGrid: isInGrid(line) }))
    .filter(({ expectedFace }) => isVacant(expectedFace));
  return names.filter(
    ({ line }) => !names.some((other) => containsCenter(other.expectedFace, line.box)),
  );
}
