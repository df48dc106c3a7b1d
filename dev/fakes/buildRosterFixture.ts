import { normalizeRect, type Rect, type Size } from '@/domain/entities/geometry';
import type { RecognizedWord } from '@/domain/services/TextService';

import type { FixturePage, RosterFixture } from './createFixtureEngines';

type Arrangement = 'below' | 'above' | 'beside';

/** Lengths in this file are in points. */
const LETTER_SIZE: Size = { width: 612, height: 792 };
const PAGE_MARGIN = 36;
const CAPTION_GAP = 6;
const MAX_FONT_SIZE = 11;

/** Widths as a fraction of the font size. */
const CHARACTER_WIDTH = 0.52;
const SPACE_WIDTH = 0.28;

const WORD_CONFIDENCE = 0.96;

/** Lays people out in a grid on Letter pages, in reading order. A null name has no caption. */
export function buildRosterFixture(
  names: (string | null)[],
  options: { arrangement?: Arrangement; peoplePerPage?: number } = {},
): RosterFixture {
  const { arrangement = 'below', peoplePerPage = 12 } = options;
  const pageCount = Math.max(1, Math.ceil(names.length / peoplePerPage));

  return {
    pages: Array.from({ length: pageCount }, (_, pageIndex) => {
      const pageNames = names.slice(pageIndex * peoplePerPage, (pageIndex + 1) * peoplePerPage);
      return buildPage(pageNames, arrangement, peoplePerPage);
    }),
  };
}

function buildPage(
  names: (string | null)[],
  arrangement: Arrangement,
  peoplePerPage: number,
): FixturePage {
  const faces: Rect[] = [];
  const words: RecognizedWord[] = [];
  for (const [index, name] of names.entries()) {
    const cell = getCellRect(index, arrangement, peoplePerPage);
    const photo = getPhotoRect(cell, arrangement);
    faces.push(normalizeRect(getFaceRect(photo), LETTER_SIZE));
    if (name) words.push(...layOutCaption(name, cell, photo, arrangement));
  }
  const embeddedText = names.filter(Boolean).join('\n') || null;
  return { size: LETTER_SIZE, faces, words, embeddedText };
}

function getCellRect(index: number, arrangement: Arrangement, peoplePerPage: number): Rect {
  const columnCount =
    arrangement === 'beside' ? 2 : Math.max(3, Math.ceil(Math.sqrt(peoplePerPage * 0.75)));
  const rowCount = Math.max(4, Math.ceil(peoplePerPage / columnCount));
  const w = (LETTER_SIZE.width - 2 * PAGE_MARGIN) / columnCount;
  const h = (LETTER_SIZE.height - 2 * PAGE_MARGIN) / rowCount;
  const x = PAGE_MARGIN + (index % columnCount) * w;
  const y = PAGE_MARGIN + Math.floor(index / columnCount) * h;
  return { x, y, w, h };
}

function getPhotoRect(cell: Rect, arrangement: Arrangement): Rect {
  const isBeside = arrangement === 'beside';
  const side = isBeside ? Math.min(cell.w * 0.35, cell.h * 0.8) : Math.min(cell.w, cell.h) * 0.66;
  const x = isBeside ? cell.x : cell.x + (cell.w - side) / 2;
  return { x, y: cell.y + (cell.h - side) / 2, w: side, h: side };
}

function getFaceRect({ x, y, w, h }: Rect): Rect {
  return { x: x + w * 0.25, y: y + h * 0.2, w: w * 0.5, h: h * 0.55 };
}

/** Sets the name on one line, in a smaller font if it would not fit its cell. */
function layOutCaption(
  name: string,
  cell: Rect,
  photo: Rect,
  arrangement: Arrangement,
): RecognizedWord[] {
  const texts = name.split(' ');
  const relativeWidth = texts.join('').length * CHARACTER_WIDTH + (texts.length - 1) * SPACE_WIDTH;
  const maxWidth = (arrangement === 'beside' ? cell.w - photo.w : cell.w) * 0.85;
  const fontSize = Math.min(MAX_FONT_SIZE, maxWidth / relativeWidth);

  const centeredX = photo.x + (photo.w - relativeWidth * fontSize) / 2;
  const origin = {
    below: { x: centeredX, y: photo.y + photo.h + CAPTION_GAP },
    above: { x: centeredX, y: photo.y - CAPTION_GAP - fontSize },
    beside: { x: photo.x + photo.w + CAPTION_GAP, y: photo.y + (photo.h - fontSize) / 2 },
  }[arrangement];

  let nextX = origin.x;
  return texts.map((text) => {
    const rect = {
      x: nextX,
      y: origin.y,
      w: text.length * CHARACTER_WIDTH * fontSize,
      h: fontSize,
    };
    nextX += rect.w + SPACE_WIDTH * fontSize;
    return { ...normalizeRect(rect, LETTER_SIZE), text, confidence: WORD_CONFIDENCE };
  });
}
