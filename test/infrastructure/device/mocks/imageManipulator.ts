import { Paths } from 'expo-file-system';

import type { Size } from '@/domain/entities/geometry';

import { createFile } from './fileSystem';

type CropOptions = Size & { originX: number; originY: number };

/** What the library did since the last `resetManipulator`. */
export const manipulatorState = {
  sourceSize: null as Size | null,
  failingSaveIndex: -1,
  decodeCount: 0,
  crops: [] as CropOptions[],
  saveOptions: [] as object[],
  unreleasedObjects: new Set<object>(),
};

/** A null `sourceSize` makes the source undecodable. */
export function resetManipulator(sourceSize: Size | null) {
  Object.assign(manipulatorState, {
    sourceSize,
    failingSaveIndex: -1,
    decodeCount: 0,
    crops: [],
    saveOptions: [],
    unreleasedObjects: new Set(),
  });
}

class NativeObject {
  constructor() {
    manipulatorState.unreleasedObjects.add(this);
  }

  release() {
    manipulatorState.unreleasedObjects.delete(this);
  }

  assertUsable() {
    if (!manipulatorState.unreleasedObjects.has(this)) throw new Error('Object was released');
  }
}

class MockImage extends NativeObject {
  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    super();
  }

  async saveAsync(options: object) {
    this.assertUsable();
    const saveIndex = manipulatorState.saveOptions.push(options) - 1;
    if (saveIndex === manipulatorState.failingSaveIndex) throw new Error('Cannot write image');
    const { uri } = createFile(Paths.cache, `ImageManipulator/${saveIndex}.jpg`);
    return { uri, width: this.width, height: this.height };
  }
}

/** As strict as Android, which accepts only whole pixels inside the image. */
class MockContext extends NativeObject {
  constructor(private size: Size | null) {
    super();
  }

  crop(options: CropOptions) {
    const { originX, originY, width, height } = options;
    const isInside =
      this.size !== null &&
      Math.min(originX, originY) >= 0 &&
      originX + width <= this.size.width &&
      originY + height <= this.size.height;
    if (!isInside) throw new Error(`Crop is outside the image: ${JSON.stringify(options)}`);
    manipulatorState.crops.push(options);
    return this.resize({ width, height });
  }

  resize(size: Size) {
    if (![size.width, size.height].every((side) => Number.isInteger(side) && side > 0)) {
      throw new Error(`Invalid size: ${JSON.stringify(size)}`);
    }
    this.size = size;
    return this;
  }

  async renderAsync() {
    this.assertUsable();
    if (this.size === null) throw new Error('Cannot decode image');
    return new MockImage(this.size.width, this.size.height);
  }
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source: string | MockImage) {
    if (typeof source === 'string') {
      manipulatorState.decodeCount += 1;
      return new MockContext(manipulatorState.sourceSize);
    }
    source.assertUsable();
    return new MockContext(source);
  },
};
