import pLimit from 'p-limit';

import { FULL_RECT } from '@/domain/entities/geometry';
import type { PageRenderer } from '@/domain/services/PageRenderer';

import type { CacheFiles } from './CacheFiles';
import { createCanvasContext } from './canvas';
import {
  drawPage,
  extractText,
  loadPdfium,
  measurePage,
  openDocument,
  type PdfDocument,
  type Pdfium,
} from './pdfium';

/** High enough that compression does not affect text recognition. */
const JPEG_QUALITY = 0.95;

export function createPageRenderer(cache: CacheFiles): PageRenderer {
  // One document is open at a time, so a call must finish before another one can replace it.
  const enqueue = pLimit(1);
  let current: { pdfUri: string; document: PdfDocument } | null = null;

  function withDocument<Result>(
    pdfUri: string,
    readDocument: (pdfium: Pdfium, document: number) => Result,
  ): Promise<Result> {
    return enqueue(async () => {
      const pdfium = await loadPdfium();
      if (current?.pdfUri !== pdfUri) {
        const bytes = new Uint8Array(await (await cache.readFile(pdfUri)).arrayBuffer());
        const document = openDocument(pdfium, bytes);
        current?.document.close();
        current = { pdfUri, document };
      }
      return readDocument(pdfium, current.document.handle);
    });
  }

  function withPage<Result>(
    pdfUri: string,
    pageIndex: number,
    readPage: (pdfium: Pdfium, page: number) => Result,
  ): Promise<Result> {
    return withDocument(pdfUri, (pdfium, document) => {
      const page = pdfium._FPDF_LoadPage(document, pageIndex);
      if (!page) throw new Error(`Cannot load the page: pageIndex=${pageIndex}`);
      try {
        return readPage(pdfium, page);
      } finally {
        pdfium._FPDF_ClosePage(page);
      }
    });
  }

  return {
    getPageCount: (pdfUri) =>
      withDocument(pdfUri, (pdfium, document) => pdfium._FPDF_GetPageCount(document)),

    getPageSize: (pdfUri, pageIndex) => withPage(pdfUri, pageIndex, measurePage),

    async renderPage(pdfUri, pageIndex, scale, region = FULL_RECT) {
      const image = await withPage(pdfUri, pageIndex, (pdfium, page) =>
        drawPage(pdfium, page, scale, region),
      );
      const context = createCanvasContext(image);
      context.putImageData(image, 0, 0);
      return cache.createFile(
        await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
      );
    },

    async readEmbeddedText(pdfUri, pageIndex) {
      const text = await withPage(pdfUri, pageIndex, extractText);
      return text.trim() === '' ? null : text;
    },
  };
}
