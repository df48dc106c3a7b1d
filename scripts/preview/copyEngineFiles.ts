import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

const ENGINE_FILE_PATHS = [
  '@hyzyla/pdfium/dist/pdfium.wasm',
  '@vladmandic/face-api/model/ssd_mobilenetv1_model.bin',
  '@vladmandic/face-api/model/ssd_mobilenetv1_model-weights_manifest.json',
  '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies the browser engines' files into `outputDirectory`, which is served as `/engines/`. */
export async function copyEngineFiles(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    ENGINE_FILE_PATHS.map((filePath) =>
      copyFile(
        path.join(NODE_MODULES_DIRECTORY, filePath),
        path.join(outputDirectory, path.basename(filePath)),
      ),
    ),
  );
}
