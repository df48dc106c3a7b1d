import { denormalizeRect, FULL_RECT } from '@/domain/entities/geometry';
import type { CropRequest, ImageEditor, ImageFile } from '@/domain/services/ImageEditor';

import type { FakeStorage } from './createFakeStorage';
import { decodeImage, encodeImage, type FakeImage } from './fakeImages';
import { selectRectsInRegion } from '../../dev/fakes/createFixtureEngines';

const EDGE_TOLERANCE = 1e-6;

/** Rejects if the source is missing or not an image, or if a crop extends outside it. */
export function createFakeImageEditor(storage: FakeStorage): ImageEditor {
  function cropImage(image: FakeImage, { rect, maxSide }: CropRequest): ImageFile {
    const isInsideImage =
      Math.min(rect.w, rect.h) > 0 &&
      Math.min(rect.x, rect.y) >= -EDGE_TOLERANCE &&
      Math.max(rect.x + rect.w, rect.y + rect.h) <= 1 + EDGE_TOLERANCE;
    if (!isInsideImage) throw new Error(`Crop is outside the image: rect=${JSON.stringify(rect)}`);

    const { w, h } = denormalizeRect(rect, image.size);
    const scale = Math.min(1, maxSide / Math.max(w, h));
    const size = {
      width: Math.max(1, Math.round(w * scale)),
      height: Math.max(1, Math.round(h * scale)),
    };
    const faces = selectRectsInRegion(image.faces, rect);
    return { uri: storage.writeCacheFile('jpg', encodeImage({ ...image, size, faces })), size };
  }

  return {
    async normalizeImage(imageUri, maxSide) {
      return cropImage(decodeImage(storage.readFile(imageUri)), { rect: FULL_RECT, maxSide });
    },
    async cropImages(imageUri, requests) {
      const image = decodeImage(storage.readFile(imageUri));
      return requests.map((request) => cropImage(image, request));
    },
  };
}
