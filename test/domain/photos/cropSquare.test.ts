import * as fc from 'fast-check';

import { denormalizeRect, type Size } from '@/domain/entities/geometry';
import {
  convertCropToSquare,
  convertSquareToCrop,
  CORNERS,
  findCorner,
  moveSquare,
  proposeCrop,
  resizeSquare,
  scaleSquare,
  type Square,
} from '@/domain/photos/cropSquare';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const TOLERANCE = 1e-6;

const bounds = { width: 1000, height: 500 };
const square = { x: 100, y: 100, side: 200 };

function expectInside({ x, y, side }: Square, { width, height }: Size) {
  expect(side).toBeGreaterThan(0);
  expect(Math.min(x, y, width - x - side, height - y - side)).toBeGreaterThan(-TOLERANCE);
}

describe('resizeSquare', () => {
  it('keeps the opposite corner fixed', () => {
    const resized = resizeSquare(square, { x: 0, y: 0 }, -50, -50, bounds);

    expect(resized).toEqual({ x: 50, y: 50, side: 250 });
  });

  it('stops at 8% of the shorter side', () => {
    expect(resizeSquare(square, { x: 1, y: 1 }, -900, -900, bounds).side).toBe(40);
  });
});

describe('findCorner', () => {
  it('finds a corner within the radius', () => {
    expect(findCorner(square, 310, 90, 32)).toEqual({ x: 1, y: 0 });
  });

  it('finds none on the middle of an edge', () => {
    expect(findCorner(square, 200, 100, 32)).toBeNull();
  });

  it('finds none in the middle of a small square, so that it can be moved', () => {
    expect(findCorner({ x: 0, y: 0, side: 30 }, 16, 16, 32)).toBeNull();
  });
});

describe('convertCropToSquare', () => {
  it('gives the largest centered square without a crop', () => {
    expect(convertCropToSquare(null, bounds)).toEqual({ x: 250, y: 0, side: 500 });
  });

  it('inverts convertSquareToCrop', () => {
    expect(convertCropToSquare(convertSquareToCrop(square, bounds), bounds)).toEqual(square);
  });
});

describe('proposeCrop', () => {
  it('expands the largest face by 40% into a square', () => {
    const smallFace = { x: 0, y: 0, w: 0.05, h: 0.1 };
    const largeFace = { x: 0.46, y: 0.38, w: 0.08, h: 0.24 };

    const crop = proposeCrop([smallFace, largeFace], bounds);

    expect(denormalizeRect(crop!, bounds)).toEqual({ x: 430, y: 180, w: 140, h: 140 });
  });

  it('proposes nothing without a face', () => {
    expect(proposeCrop([], bounds)).toBeNull();
  });
});

describe('the square stays inside the image', () => {
  const sides = fc.integer({ min: 1, max: 4000 });
  const sizes = fc.record({ width: sides, height: sides });
  const distances = fc.integer({ min: -3000, max: 3000 });
  const fractions = fc.integer({ min: 1, max: 100 }).map((percent) => percent / 100);

  it('through any sequence of drags and pinches', () => {
    const gestures = fc.record({
      kind: fc.constantFrom('move', 'resize', 'scale'),
      corner: fc.constantFrom(...CORNERS),
      deltaX: distances,
      deltaY: distances,
      factor: fractions.map((fraction) => 3 * fraction),
    });

    fc.assert(
      fc.property(sizes, fc.array(gestures), (size, gestureList) => {
        let current = convertCropToSquare(null, size);
        for (const { kind, corner, deltaX, deltaY, factor } of gestureList) {
          if (kind === 'move') current = moveSquare(current, deltaX, deltaY, size);
          if (kind === 'resize') current = resizeSquare(current, corner, deltaX, deltaY, size);
          if (kind === 'scale') current = scaleSquare(current, factor, size);
          expectInside(current, size);
        }
      }),
    );
  });

  it('when it is proposed for any face, also one that crosses an edge', () => {
    const faces = fc.record({ x: fractions, y: fractions, w: fractions, h: fractions });

    fc.assert(
      fc.property(sizes, faces, (size, face) =>
        expectInside(convertCropToSquare(proposeCrop([face], size), size), size),
      ),
    );
  });
});
