import { normalizeRect } from '@/domain/entities/geometry';
import type { FaceService } from '@/domain/services/FaceService';

import type { CacheFiles } from './CacheFiles';
import { createCanvasContext, scaleSize, withBitmap } from './canvas';
import { createLazyLoader, getEngineUrl } from './engineFiles';

type FaceApi = typeof import('@vladmandic/face-api');

/** Functions of the embedded TensorFlow.js that face-api's type declarations omit. */
type BackendControls = {
  setWasmPaths(directoryUrl: string): void;
  setBackend(name: string): Promise<boolean>;
};

/** The input of the SSD MobileNet model is a square of this many pixels. */
const INPUT_SIDE = 512;
const DETECTOR_OPTIONS = { minConfidence: 0.3, maxResults: 200 };

const loadFaceApi = createLazyLoader(async (): Promise<FaceApi> => {
  const faceApi = await import('@vladmandic/face-api');
  const backendControls = faceApi.tf as unknown as BackendControls;
  backendControls.setWasmPaths(getEngineUrl());
  await backendControls.setBackend('wasm');
  await faceApi.nets.ssdMobilenetv1.loadFromUri(getEngineUrl());
  return faceApi;
});

export function createFaceService(cache: CacheFiles): FaceService {
  return {
    async detectFaces(imageUri) {
      const [faceApi, blob] = await Promise.all([loadFaceApi(), cache.readFile(imageUri)]);
      const context = createCanvasContext({ width: INPUT_SIDE, height: INPUT_SIDE });
      const drawnSize = await withBitmap(blob, (bitmap) => {
        const size = scaleSize(bitmap, INPUT_SIDE / Math.max(bitmap.width, bitmap.height));
        context.drawImage(bitmap, 0, 0, size.width, size.height);
        return size;
      });

      const input = faceApi.tf.browser.fromPixels(
        context.getImageData(0, 0, INPUT_SIDE, INPUT_SIDE),
      );
      try {
        const options = new faceApi.SsdMobilenetv1Options(DETECTOR_OPTIONS);
        const detections = await faceApi.detectAllFaces(input, options);
        return detections.map(({ box }) =>
          normalizeRect({ x: box.x, y: box.y, w: box.width, h: box.height }, drawnSize),
        );
      } finally {
        input.dispose();
      }
    },
  };
}
