import { denormalizeRect, FULL_RECT } from '@/domain/entities/geometry';
import type { CropRequest, ImageEditor, ImageFile } from '@/domain/services/ImageEditor';

import type { CacheFiles } from './CacheFiles';
import { createCanvasContext, scaleSize, withBitmap } from './canvas';

const JPEG_QUALITY = 0.85;
/** Down to this scale, bilinear sampling is sharp and spares a mipmap of the whole source. */
const MIN_BILINEAR_SCALE = 0.5;

export function createImageEditor(cache: CacheFiles): ImageEditor {
  async function cropBitmap(bitmap: ImageBitmap, request: CropRequest): Promise<ImageFile> {
    const { x, y, w, h } = denormalizeRect(request.rect, bitmap);
    const scale = Math.min(1, request.maxSide / Math.max(w, h));
    const size = scaleSize({ width: w, height: h }, scale);
    const context = createCanvasContext(size);
    if (scale >= MIN_BILINEAR_SCALE) context.imageSmoothingQuality = 'low';
    context.drawImage(
      bitmap,
      Math.round(x),
      Math.round(y),
      Math.round(w),
      Math.round(h),
      0,
      0,
      size.width,
      size.height,
    );
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: cache.createFile(blob), size };
  }

  return {
    async normalizeImage(imageUri, maxSide) {
      return withBitmap(await cache.readFile(imageUri), (bitmap) =>
        cropBitmap(bitmap, { rect: FULL_RECT, maxSide }),
      );
    },

    async cropImages(imageUri, requests) {
      return withBitmap(await cache.readFile(imageUri), (bitmap) =>
        Promise.all(requests.map((request) => cropBitmap(bitmap, request))),
      );
    },
  };
}
