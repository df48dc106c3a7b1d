import type { PageAnalysis } from './analyzePage';
import {
  createBox,
  getArea,
  getBottom,
  getCenterX,
  getCenterY,
  getFaceSize,
  getGapX,
  getGapY,
  getOverlapRatio,
  getPageBox,
  getRight,
  intersectBoxes,
  padBox,
  uniteBoxes,
} from './boxes';
import { indexBoxes } from './indexBoxes';
import type { Box, RenderRequest } from './pageScan';
import { limitRenderScale } from './scanning/renderScale';
import { findBest, getMedian } from './statistics';
import { clampNumber } from '../entities/geometry';

/** `crop` is a square inside `original`. */
export type PortraitFrame = { face: Box; original: Box; crop: Box };

/** In face sizes: the side of the default crop, and the original's reach from the face's center. */
const CROP_SIDE = 1.4;
const ORIGINAL_REACH = { side: 1.15, up: 1.15, down: 1.35 };
/** In ems: room for accents, descenders and the error of a line's box. */
const TEXT_MARGIN = 0.35;
/** The share of a face box's width and height that no cut may remove. */
const FACE_CORE_SHARE = 0.5;

/** Pixels across a default crop, for a full-width card. */
const TARGET_CROP_PIXELS = 720;
/** 300 pixels per inch, to which PDF exporters reduce photos for print. */
const PRINT_SCALE = 300 / 72;
/** A render this small decodes quickly, so it may be sharper, for PDFs that keep larger photos. */
const SMALL_RENDER_PIXELS = 4_000_000;

/** Returns the largest part of `frame` that lies on one side of `obstacle` and keeps `core`. */
function cutAway(frame: Box, obstacle: Box, core: Box): Box {
  if (getOverlapRatio(frame, obstacle) === 0) return frame;
  const [right, bottom] = [getRight(frame), getBottom(frame)];
  const parts = [
    obstacle.y >= getBottom(core) && createBox(frame.x, frame.y, right, obstacle.y),
    getBottom(obstacle) <= core.y && createBox(frame.x, getBottom(obstacle), right, bottom),
    obstacle.x >= getRight(core) && createBox(frame.x, frame.y, obstacle.x, bottom),
    getRight(obstacle) <= core.x && createBox(getRight(obstacle), frame.y, right, bottom),
  ].filter((part) => part !== false);
  return findBest(parts, getArea) ?? frame;
}

/** Returns a square around the face, moved and then shrunk until it is inside `original`. */
function fitCrop(face: Box, original: Box): Box {
  const side = Math.min(CROP_SIDE * getFaceSize(face), original.w, original.h);
  return {
    x: clampNumber(getCenterX(face) - side / 2, original.x, getRight(original) - side),
    y: clampNumber(getCenterY(face) - side / 2, original.y, getBottom(original) - side),
    w: side,
    h: side,
  };
}

function getReach(face: Box): Box {
  const [x, y, size] = [getCenterX(face), getCenterY(face), getFaceSize(face)];
  const { side, up, down } = ORIGINAL_REACH;
  return createBox(x - side * size, y - up * size, x + side * size, y + down * size);
}

/** Returns the area of `neighbor`, whose photo may extend halfway to `face`. */
function getNeighborArea(neighbor: Box, face: Box): Box {
  return padBox(
    neighbor,
    Math.max(0, getGapX(neighbor, face)) / 2,
    Math.max(0, getGapY(neighbor, face)) / 2,
  );
}

/** Frames each face of the page, in order, so that no text and no other face shows. */
export function framePortraits({ scan, lines }: PageAnalysis): PortraitFrame[] {
  const textBoxes = lines.map(({ box, fontSize }) => padBox(box, TEXT_MARGIN * fontSize));
  const searchText = indexBoxes(textBoxes, (box) => box);
  const searchFaces = indexBoxes(scan.faces, getReach);

  return scan.faces.map((face) => {
    const reach = intersectBoxes(getReach(face), getPageBox(scan.pageSize));
    const neighborAreas = searchFaces(reach)
      .filter((other) => other !== face)
      .map((neighbor) => getNeighborArea(neighbor, face));
    const coreInset = (1 - FACE_CORE_SHARE) / 2;
    const core = padBox(face, -coreInset * face.w, -coreInset * face.h);
    const original = [...searchText(reach), ...neighborAreas].reduce(
      (frame, obstacle) => cutAway(frame, obstacle, core),
      reach,
    );
    return { face, original, crop: fitCrop(face, original) };
  });
}

/** Returns the one render that all of a page's portraits are cut from. */
export function planPortraitRender(frames: PortraitFrame[]): RenderRequest {
  const box = uniteBoxes(frames.map(({ original }) => original));
  const scale = TARGET_CROP_PIXELS / getMedian(frames.map(({ crop }) => crop.w));
  const maxScale = Math.max(PRINT_SCALE, Math.sqrt(SMALL_RENDER_PIXELS / getArea(box)));
  return { box, scale: limitRenderScale(Math.min(scale, maxScale), box) };
}
