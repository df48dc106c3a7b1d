import { analyzePage } from '@/domain/importers/analyzePage';
import type { Box, PageScan, Word } from '@/domain/importers/pageScan';
import type { Direction } from '@/domain/importers/pairing/placement';
import { resolveNames } from '@/domain/importers/resolveNames';
import { measureWord } from '@/domain/importers/text/fontSize';

/** Lengths in this file are in points. */
const LETTER_SIZE = { width: 612, height: 792 };
const PHOTO_SIDE = 80;
const CAPTION_GAP = 5;
const FONT_SIZE = 9;
const SPACE_WIDTH = 0.3;
const LINE_PITCH = 1.3;

export const NAMES = [
  'Ada Okafor',
  'Bruno Lindgren',
  'Chiara Novak',
  'Dev Malhotra',
  'Elif Aydin',
  'Farid Haddad',
  'Greta Sandoval',
  'Hiro Watanabe',
  'Imani Brooks',
  'Jonas Petrov',
  'Kavya Reddy',
  'Liam Doherty',
];

export type PagePart = { faces?: Box[]; words?: Word[] };
type Alignment = 'left' | 'center' | 'right';
export type Line = string | { text: string; fontSize?: number; confidence?: number };

/** Sets one line. `x` is its left edge, center or right edge, and `y` is its top. */
export function printLine(line: Line, x: number, y: number, alignment: Alignment = 'left') {
  const { text, fontSize = FONT_SIZE, confidence = 0.95 } = toLineStyle(line);
  let nextX = 0;
  const words = text.split(' ').map((word) => {
    const box = { x: nextX, y, w: measureWord(word) * fontSize, h: fontSize };
    nextX += box.w + SPACE_WIDTH * fontSize;
    return { ...box, text: word, confidence };
  });
  const width = nextX - SPACE_WIDTH * fontSize;
  const left = x - width * { left: 0, center: 0.5, right: 1 }[alignment];
  return { words: words.map((word) => ({ ...word, x: word.x + left })) };
}

function toLineStyle(line: Line) {
  return typeof line === 'string' ? { text: line } : line;
}

const getLineHeight = (line: Line) => LINE_PITCH * (toLineStyle(line).fontSize ?? FONT_SIZE);

export function printLines(lines: Line[], x: number, y: number, alignment?: Alignment) {
  let nextY = y;
  return {
    words: lines.flatMap((line) => {
      const { words } = printLine(line, x, nextY, alignment);
      nextY += getLineHeight(line);
      return words;
    }),
  };
}

type PersonOptions = {
  direction?: Direction;
  photoHeight?: number;
  isLeftAligned?: boolean;
  hasFace?: boolean;
};

/** A photo whose top left corner is at `x`, `y`, with its caption. */
export function printPerson(
  caption: Line | Line[],
  x: number,
  y: number,
  {
    direction = 'below',
    photoHeight = PHOTO_SIDE,
    isLeftAligned,
    hasFace = true,
  }: PersonOptions = {},
): Required<PagePart> {
  const lines = [caption].flat();
  const height = lines.reduce((sum, line) => sum + getLineHeight(line), 0);
  const [anchorX, alignment]: [number, Alignment] = isLeftAligned
    ? [x, 'left']
    : [x + PHOTO_SIDE / 2, 'center'];
  const { words } = {
    below: () => printLines(lines, anchorX, y + photoHeight + CAPTION_GAP, alignment),
    above: () => printLines(lines, anchorX, y - height - CAPTION_GAP, alignment),
    right: () => printLines(lines, x + PHOTO_SIDE + CAPTION_GAP, y + CAPTION_GAP, 'left'),
    left: () => printLines(lines, x - CAPTION_GAP, y + CAPTION_GAP, 'right'),
  }[direction]();
  return { faces: hasFace ? [{ x: x + 24, y: y + 12, w: 32, h: 46 }] : [], words };
}

type GridOptions = PersonOptions & {
  columnCount?: number;
  columnPitch?: number;
  rowPitch?: number;
  top?: number;
  facelessIndexes?: number[];
};

/** People in reading order. An empty array is a photo without a caption. */
export function printGrid(captions: (Line | Line[])[], options: GridOptions = {}): PagePart {
  const isBeside = options.direction === 'left' || options.direction === 'right';
  const {
    columnCount = isBeside ? 2 : 3,
    columnPitch = isBeside ? 270 : 170,
    rowPitch = isBeside ? 100 : 150,
    top = 130,
    facelessIndexes = [],
  } = options;
  const left = options.direction === 'left' ? 200 : 60;
  return combineParts(
    captions.map((caption, index) =>
      printPerson(
        caption,
        left + (index % columnCount) * columnPitch,
        top + Math.floor(index / columnCount) * rowPitch,
        { ...options, hasFace: !facelessIndexes.includes(index) },
      ),
    ),
  );
}

function combineParts(parts: PagePart[]) {
  return {
    faces: parts.flatMap(({ faces = [] }) => faces),
    words: parts.flatMap(({ words = [] }) => words),
  };
}

export function buildPage(...parts: PagePart[]): PageScan {
  return { pageIndex: 0, pageSize: LETTER_SIZE, embeddedText: null, ...combineParts(parts) };
}

export function resolvePages(...pages: PageScan[]) {
  return resolveNames(pages.map((page, pageIndex) => analyzePage({ ...page, pageIndex })));
}

export const resolveFaces = (...pages: PageScan[]) =>
  resolvePages(...pages).flatMap(({ faceNames }) => faceNames);

/** Returns the name of each face, or '' for a face without one. */
export const readNames = (...pages: PageScan[]) =>
  resolveFaces(...pages).map(({ nameText }) => nameText);

/** Returns the names that a grid of `captions` gives. */
export const readGrid = (captions: (Line | Line[])[], options?: GridOptions) =>
  readNames(buildPage(printGrid(captions, options)));
