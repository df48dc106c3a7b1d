import type { PDFiumModule } from '@hyzyla/pdfium';

import { denormalizeRect, type Rect, type Size } from '@/domain/entities/geometry';
import { PdfImportError } from '@/domain/errors';

import { scaleSize } from './canvas';
import { createLazyLoader, getEngineUrl } from './engineFiles';

/** PDFium's C API. The package's own classes cannot render a region or close an unrendered page. */
export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>>;
export type PdfDocument = { handle: number; close(): void };

// Constants of PDFium's fpdfview.h.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

const OPAQUE_WHITE = 0xffffffff;
const BYTES_PER_PIXEL = 4;
const BYTES_PER_UTF16_UNIT = 2;

export const loadPdfium = createLazyLoader(async (): Promise<Pdfium> => {
  const { PDFiumModule: createModule } = await import('@hyzyla/pdfium');
  const pdfium = await createModule({ locateFile: () => getEngineUrl('pdfium.wasm') });
  pdfium._FPDF_InitLibraryWithConfig({ version: 2 });
  return pdfium;
});

export function openDocument(pdfium: Pdfium, bytes: Uint8Array): PdfDocument {
  const buffer = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, buffer);
  const handle = pdfium._FPDF_LoadMemDocument(buffer, bytes.length, 0);
  if (!handle) {
    const isEncrypted = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(
      pdfium._FPDF_GetLastError(),
    );
    pdfium.wasmExports.free(buffer);
    throw new PdfImportError({ code: isEncrypted ? 'encrypted' : 'unreadable' });
  }
  return {
    handle,
    close() {
      pdfium._FPDF_CloseDocument(handle);
      pdfium.wasmExports.free(buffer);
    },
  };
}

export function measurePage(pdfium: Pdfium, page: number): Size {
  return { width: pdfium._FPDF_GetPageWidth(page), height: pdfium._FPDF_GetPageHeight(page) };
}

export function drawPage(pdfium: Pdfium, page: number, scale: number, region: Rect): ImageData {
  const pageSize = scaleSize(measurePage(pdfium, page), scale);
  const { x, y, w, h } = denormalizeRect(region, pageSize);
  const { width, height } = scaleSize({ width: w, height: h }, 1);
  const stride = width * BYTES_PER_PIXEL;
  const buffer = pdfium.wasmExports.malloc(stride * height);
  if (!buffer) throw new Error(`Cannot allocate a bitmap: width=${width}, height=${height}`);

  const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, buffer, stride);
  try {
    pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    pdfium._FPDF_RenderPageBitmap(
      bitmap,
      page,
      -Math.round(x),
      -Math.round(y),
      pageSize.width,
      pageSize.height,
      0,
      FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
    );
    const image = new ImageData(width, height);
    image.data.set(pdfium.HEAPU8.subarray(buffer, buffer + stride * height));
    return image;
  } finally {
    pdfium._FPDFBitmap_Destroy(bitmap);
    pdfium.wasmExports.free(buffer);
  }
}

export function extractText(pdfium: Pdfium, page: number): string {
  const textPage = pdfium._FPDFText_LoadPage(page);
  const unitCount = Math.max(0, pdfium._FPDFText_CountChars(textPage));
  const buffer = pdfium.wasmExports.malloc((unitCount + 1) * BYTES_PER_UTF16_UNIT);
  try {
    // The returned count includes the terminating null.
    const writtenCount = pdfium._FPDFText_GetText(textPage, 0, unitCount, buffer);
    const end = buffer + Math.max(0, writtenCount - 1) * BYTES_PER_UTF16_UNIT;
    return new TextDecoder('utf-16le').decode(pdfium.HEAPU8.subarray(buffer, end));
  } finally {
    pdfium.wasmExports.free(buffer);
    pdfium._FPDFText_ClosePage(textPage);
  }
}
