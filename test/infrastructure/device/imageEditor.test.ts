import { Directory, Paths } from 'expo-file-system';

import { imageEditor } from '@/infrastructure/device/imageEditor';

import { emptyFileSystem } from './mocks/fileSystem';
import { manipulatorState, resetManipulator } from './mocks/imageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/imageManipulator'));

const SOURCE_URI = 'file:///source.heic';
const TOP_LEFT = { rect: { x: 0, y: 0, w: 0.25, h: 0.5 }, maxSide: 2048 };
const BOTTOM_HALF = { rect: { x: 0, y: 0.5, w: 1, h: 0.5 }, maxSide: 400 };

beforeEach(() => {
  emptyFileSystem();
  resetManipulator({ width: 4000, height: 3000 });
});

describe('normalizeImage', () => {
  it.each([
    ['scales a landscape image down', [4000, 3000], [2048, 1536]],
    ['scales a portrait image down', [3001, 4000], [1537, 2048]],
    ['does not scale a small image up', [300, 200], [300, 200]],
    ['keeps one pixel of a very narrow image', [9000, 1], [2048, 1]],
  ] as const)('%s', async (_, [width, height], [expectedWidth, expectedHeight]) => {
    resetManipulator({ width, height });

    const { size } = await imageEditor.normalizeImage(SOURCE_URI, 2048);

    expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
  });

  it('encodes a JPEG even if the size is unchanged, which drops the metadata', async () => {
    await imageEditor.normalizeImage(SOURCE_URI, 5000);

    expect(manipulatorState.saveOptions).toEqual([expect.objectContaining({ format: 'jpeg' })]);
  });

  it('does not crop, which would copy the full bitmap', async () => {
    await imageEditor.normalizeImage(SOURCE_URI, 2048);

    expect(manipulatorState.crops).toEqual([]);
  });

  it('releases the context if the image cannot be decoded', async () => {
    resetManipulator(null);

    await expect(imageEditor.normalizeImage(SOURCE_URI, 2048)).rejects.toThrow('Cannot decode');

    expect(manipulatorState.unreleasedObjects.size).toBe(0);
  });
});

describe('cropImages', () => {
  it('returns one file per request, in order', async () => {
    const files = await imageEditor.cropImages(SOURCE_URI, [TOP_LEFT, BOTTOM_HALF]);

    expect(files.map(({ size }) => size)).toEqual([
      { width: 1000, height: 1500 },
      { width: 400, height: 150 },
    ]);
  });

  it('decodes the source once', async () => {
    await imageEditor.cropImages(SOURCE_URI, [TOP_LEFT, BOTTOM_HALF]);

    expect(manipulatorState.decodeCount).toBe(1);
  });

  it.each([
    ['rounds to whole pixels', { x: 0.104, y: 0.206, w: 0.504, h: 0.306 }, [10, 21, 50, 31]],
    ['stays inside after rounding up', { x: 0.505, y: 0, w: 0.495, h: 1 }, [51, 0, 49, 100]],
    ['keeps one pixel of an empty rectangle', { x: 1, y: 1, w: 0, h: 0 }, [99, 99, 1, 1]],
  ])('%s', async (_, rect, [originX, originY, width, height]) => {
    resetManipulator({ width: 100, height: 100 });

    await imageEditor.cropImages(SOURCE_URI, [{ rect, maxSide: 100 }]);

    expect(manipulatorState.crops).toEqual([{ originX, originY, width, height }]);
  });

  it('releases every native object', async () => {
    await imageEditor.cropImages(SOURCE_URI, [TOP_LEFT, BOTTOM_HALF]);

    expect(manipulatorState.unreleasedObjects.size).toBe(0);
  });

  describe('when the second save fails', () => {
    beforeEach(async () => {
      manipulatorState.failingSaveIndex = 1;
      const result = imageEditor.cropImages(SOURCE_URI, [TOP_LEFT, BOTTOM_HALF]);
      await expect(result).rejects.toThrow('Cannot write image');
    });

    it('deletes the first output', () => {
      expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
    });

    it('releases every native object', () => {
      expect(manipulatorState.unreleasedObjects.size).toBe(0);
    });
  });
});
