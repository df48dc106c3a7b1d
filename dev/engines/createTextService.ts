import type { Worker } from 'tesseract.js';

import { normalizeRect } from '@/domain/entities/geometry';
import type { TextService } from '@/domain/services/TextService';

import type { CacheFiles } from './CacheFiles';
import { withBitmap } from './canvas';
import { createLazyLoader, getEngineUrl } from './engineFiles';

const MAX_TESSERACT_CONFIDENCE = 100;

const loadWorker = createLazyLoader(async (): Promise<Worker> => {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const worker = await new Promise<Worker>((resolve, reject) => {
    // Each path defaults to a CDN. A missing language file is reported only to `errorHandler`.
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: getEngineUrl('worker.min.js'),
      corePath: getEngineUrl('tesseract-core-simd-lstm.wasm.js'),
      langPath: getEngineUrl(),
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // Without `debug_file`, Tesseract writes its diagnostics as console errors.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
});

export function createTextService(cache: CacheFiles): TextService {
  return {
    async readText(imageUri) {
      const [worker, blob] = await Promise.all([loadWorker(), cache.readFile(imageUri)]);
      const [imageSize, { data }] = await Promise.all([
        withBitmap(blob, ({ width, height }) => ({ width, height })),
        worker.recognize(blob, {}, { text: false, blocks: true }),
      ]);
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
          ...normalizeRect({ x: x0, y: y0, w: x1 - x0, h: y1 - y0 }, imageSize),
          text,
          confidence: confidence / MAX_TESSERACT_CONFIDENCE,
        }));
    },
  };
}
