import { limitRenderScale } from './renderScale';
import { clampNumber } from '../../entities/geometry';
import type { PageAnalysis } from '../analyzePage';
import { getFaceSize, getOverlapRatio, getPageBox, padBox } from '../boxes';
import type { Box, RenderRequest } from '../pageScan';
import { findFacelessNames } from '../pairing/findFacelessNames';
import { MIN_FULL_NAME_SCORE } from '../pairing/rankNameLines';
import { findBest, getMedian } from '../statistics';

/** A tile is a square of this share of the page's long side, and overlaps the next by this share. */
const TILE_SHARE = 0.45;
const TILE_OVERLAP = 0.25;
/** On a long page, a tile is as wide as the page, but at least this share, to bound their number. */
const MIN_TILE_SHARE = 0.06;
/** A page this many times longer than wide, such as a printed web page, is always tiled. */
const MIN_LONG_PAGE_RATIO = 2.5;
const TILE_PIXELS = 1280;
/** A detector misses faces at about this share of the image's long side. */
const SMALL_FACE_SHARE = 0.025;
/** A page with this many more names than faces may hold faces too small for the first pass. */
const MIN_EXCESS_NAME_COUNT = 4;

/** Allows for rounding in a test of whether a tile contains a box. */
const MIN_CONTAINED_RATIO = 0.99;

function listOffsets(length: number, side: number): number[] {
  const stepCount = Math.ceil((length - side) / (side * (1 - TILE_OVERLAP)));
  if (stepCount <= 0) return [0];
  return Array.from({ length: stepCount + 1 }, (_, index) => (index * (length - side)) / stepCount);
}

function listTiles(page: Box): Box[] {
  const longSide = Math.max(page.w, page.h);
  const side = clampNumber(
    Math.min(page.w, page.h),
    MIN_TILE_SHARE * longSide,
    TILE_SHARE * longSide,
  );
  const [w, h] = [Math.min(side, page.w), Math.min(side, page.h)];
  return listOffsets(page.h, h).flatMap((y) => listOffsets(page.w, w).map((x) => ({ x, y, w, h })));
}

/** Returns a few tiles that together contain all of `targets`. */
function selectTiles(tiles: Box[], targets: Box[]): Box[] {
  const selectedTiles: Box[] = [];
  for (const target of targets) {
    const getCoverage = (tile: Box): number => getOverlapRatio(tile, target);
    if (selectedTiles.some((tile) => getCoverage(tile) >= MIN_CONTAINED_RATIO)) continue;
    const tile = findBest(tiles, getCoverage);
    if (tile && !selectedTiles.includes(tile)) selectedTiles.push(tile);
  }
  return selectedTiles;
}

function needsAllTiles({ scan: { faces, pageSize }, lines, pairings }: PageAnalysis): boolean {
  const longSide = Math.max(pageSize.width, pageSize.height);
  if (longSide >= MIN_LONG_PAGE_RATIO * Math.min(pageSize.width, pageSize.height)) return true;
  if (pairings.length >= MIN_EXCESS_NAME_COUNT) {
    return getMedian(faces.map(getFaceSize)) < SMALL_FACE_SHARE * longSide;
  }
  const nameLines = lines.filter((line) => !line.previous && line.nameScore >= MIN_FULL_NAME_SCORE);
  return nameLines.length - faces.length >= MIN_EXCESS_NAME_COUNT;
}

/** Returns the tiles in which to detect again: none, unless faces are small or names lack one. */
export function planFaceScans(analysis: PageAnalysis): RenderRequest[] {
  const { scan, lines, pairings } = analysis;
  const tiles = listTiles(getPageBox(scan.pageSize));
  const targets = findFacelessNames(scan, lines, pairings)
    .filter(({ line, isInGrid }) => isInGrid || line.nameScore >= MIN_FULL_NAME_SCORE)
    .map(({ expectedFace }) => padBox(expectedFace, getFaceSize(expectedFace) / 2));
  return (needsAllTiles(analysis) ? tiles : selectTiles(tiles, targets)).map((box) => ({
    box,
    scale: limitRenderScale(TILE_PIXELS / Math.max(box.w, box.h), box),
  }));
}
