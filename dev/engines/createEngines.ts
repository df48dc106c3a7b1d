import type { Services } from '@/domain/services/Services';

import type { CacheFiles } from './CacheFiles';
import { createFaceService } from './createFaceService';
import { createImageEditor } from './createImageEditor';
import { createPageRenderer } from './createPageRenderer';
import { createTextService } from './createTextService';

export type { CacheFiles };
export type Engines = Pick<
  Services,
  'pageRenderer' | 'faceService' | 'textService' | 'imageEditor'
>;

/**
 * Returns the browser's stand-ins for the phone's engines: PDFium, SSD MobileNet, Tesseract and a
 * canvas. Each one loads on first use from `/engines/`.
 */
export function createEngines(cache: CacheFiles): Engines {
  return {
    pageRenderer: createPageRenderer(cache),
    faceService: createFaceService(cache),
    textService: createTextService(cache),
    imageEditor: createImageEditor(cache),
  };
}
