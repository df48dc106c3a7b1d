import { padBox } from '@/domain/importers/boxes';
import type { Box, PageScan } from '@/domain/importers/pageScan';
import { createSeededRandom } from '@test/fakes/createFakeSystem';

import { buildPage, NAMES, printGrid, readNames } from './pageFixtures';

const withRoles = NAMES.map((name, index) => [name, index % 2 ? 'Kestrel Mill' : 'Stage Manager']);

const PAGES: [string, PageScan][] = [
  ['names below', buildPage(printGrid(withRoles))],
  ['names above in tight rows', buildPage(printGrid(NAMES, { direction: 'above', rowPitch: 98 }))],
  ['names on the right', buildPage(printGrid(withRoles, { direction: 'right' }))],
  ['names on the left', buildPage(printGrid(NAMES, { direction: 'left' }))],
  [
    'half-length photos',
    buildPage(printGrid(NAMES, { photoHeight: 135, rowPitch: 165, top: 100 })),
  ],
  [
    'left-aligned names in narrow columns',
    buildPage(printGrid(NAMES, { isLeftAligned: true, columnPitch: 88 })),
  ],
  [
    'two sections',
    buildPage(
      printGrid(NAMES.slice(0, 6), { direction: 'above', rowPitch: 120 }),
      printGrid(NAMES.slice(6), { direction: 'right', top: 420 }),
    ),
  ],
];
const SEEDS = [1, 2, 3, 4, 5];

const scaleBox = (box: Box, scale: number) =>
  padBox(box, ((scale - 1) * box.w) / 2, ((scale - 1) * box.h) / 2);

describe.each(PAGES)('pairing of %s', (_, page) => {
  const readWithFaces = (changeFace: (face: Box) => Box) =>
    readNames({ ...page, faces: page.faces.map(changeFace) });

  it('is unchanged by square face boxes', () => {
    expect(
      readWithFaces((face) => padBox(face, (face.h - face.w) / 4, (face.w - face.h) / 4)),
    ).toEqual(NAMES);
  });

  it.each([0.8, 1.2])('is unchanged by face boxes scaled by %s', (scale) => {
    expect(readWithFaces((face) => scaleBox(face, scale))).toEqual(NAMES);
  });

  it.each(SEEDS)('is unchanged by jittered face boxes, seed %s', (seed) => {
    const getRandom = createSeededRandom(seed);
    const getJitter = () => 0.4 * getRandom() - 0.2;
    const jitterFace = (face: Box) =>
      scaleBox(
        { ...face, x: face.x + getJitter() * face.w, y: face.y + getJitter() * face.h },
        1 + getJitter(),
      );
    expect(readWithFaces(jitterFace)).toEqual(NAMES);
  });

  it.each(SEEDS)('is unchanged by confidences of 0.3, 0.5 and 1, seed %s', (seed) => {
    const getRandom = createSeededRandom(seed);
    const words = page.words.map((word) => ({
      ...word,
      confidence: [0.3, 0.5, 1][Math.floor(3 * getRandom())]!,
    }));
    expect(readNames({ ...page, words })).toEqual(NAMES);
  });

  it('is unchanged by the order of the words', () => {
    expect(readNames({ ...page, words: [...page.words].reverse() })).toEqual(NAMES);
  });
});
