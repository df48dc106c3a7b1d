import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import {
  clampNumber,
  denormalizeRect,
  fitSize,
  FULL_RECT,
  type Rect,
  type Size,
} from '@/domain/entities/geometry';
import type { CropRequest, ImageEditor, ImageFile } from '@/domain/services/ImageEditor';

import { cacheStorage } from './cacheStorage';

const JPEG_QUALITY = 0.85;

// The library applies the EXIF orientation when it decodes, and writes no metadata when it encodes.
export const imageEditor: ImageEditor = {
  normalizeImage(imageUri, maxSide) {
    return withRenderedImage(ImageManipulator.manipulate(imageUri), (source) =>
      saveCrop(source, { rect: FULL_RECT, maxSide }),
    );
  },

  cropImages(imageUri, requests) {
    return withRenderedImage(ImageManipulator.manipulate(imageUri), (source) =>
      saveCrops(source, requests),
    );
  },
};

/** Saves one crop at a time, which bounds memory. After a failure, no output remains. */
async function saveCrops(source: ImageRef, requests: CropRequest[]): Promise<ImageFile[]> {
  const files: ImageFile[] = [];
  try {
    for (const request of requests) {
      files.push(await saveCrop(source, request));
    }
    return files;
  } catch (error) {
    await Promise.allSettled(files.map(({ uri }) => cacheStorage.deleteCacheFile(uri)));
    throw error;
  }
}

async function saveCrop(source: ImageRef, { rect, maxSide }: CropRequest): Promise<ImageFile> {
  const { x, y, w, h } = getPixelRect(rect, source);
  const context = ImageManipulator.manipulate(source);
  // Android copies the bitmap for any crop, which doubles the memory for a full camera frame.
  if (w < source.width || h < source.height) {
    context.crop({ originX: x, originY: y, width: w, height: h });
  }
  if (Math.max(w, h) > maxSide) {
    context.resize(getScaledSize({ width: w, height: h }, maxSide));
  }
  return withRenderedImage(context, async (image) => {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, size: { width, height } };
  });
}

/** Releases both native objects at once, because the garbage collector frees their bitmaps late. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  processImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return processImage(image).finally(() => image.release());
}

/** Returns whole pixels inside the image, because Android throws on any other rectangle. */
function getPixelRect(rect: Rect, imageSize: Size): Rect {
  const { x, y, w, h } = denormalizeRect(rect, imageSize);
  const left = clampNumber(Math.round(x), 0, imageSize.width - 1);
  const top = clampNumber(Math.round(y), 0, imageSize.height - 1);
  return {
    x: left,
    y: top,
    w: clampNumber(Math.round(w), 1, imageSize.width - left),
    h: clampNumber(Math.round(h), 1, imageSize.height - top),
  };
}

function getScaledSize(size: Size, maxSide: number): Size {
  const { width, height } = fitSize(size, { width: maxSide, height: maxSide });
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}
