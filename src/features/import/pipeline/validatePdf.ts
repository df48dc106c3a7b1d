import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '@/constants/limits';
import { PdfImportError } from '@/domain/errors';

import type { ImportSession } from './createImportSession';
import type { ImportServices } from './importTypes';

const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;
/** Room for the renders that exist at one time and the portraits of a few pages. */
const MIN_FREE_BYTES = 50_000_000;

/** Rejects with `low_storage` if the import has no room to continue. */
export async function assertFreeSpace(storage: ImportServices['storage']): Promise<void> {
  const freeBytes = await storage.getFreeSpace().catch(() => null);
  if (freeBytes !== null && freeBytes < MIN_FREE_BYTES) {
    throw new PdfImportError({ code: 'low_storage' });
  }
}

async function assertPdfFile(pdfUri: string, storage: ImportServices['storage']): Promise<void> {
  const header = await storage.readFileHeader(pdfUri, HEADER_BYTE_COUNT);
  if (!String.fromCharCode(...header).includes(PDF_SIGNATURE)) {
    throw new PdfImportError({ code: 'not_pdf' });
  }
  const byteCount = await storage.getFileSize(pdfUri);
  if (byteCount > MAX_PDF_BYTES) throw new PdfImportError({ code: 'too_large', byteCount });
}

/** Returns the page count, or rejects with a `PdfImportError` before any page is rendered. */
export async function validatePdf(
  pdfUri: string,
  storage: ImportServices['storage'],
  session: ImportSession,
): Promise<number> {
  try {
    await assertPdfFile(pdfUri, storage);
    const pageCount = await session.getPageCount();
    if (pageCount === 0) throw new PdfImportError({ code: 'unreadable' });
    if (pageCount > MAX_PDF_PAGE_COUNT) {
      throw new PdfImportError({ code: 'too_many_pages', pageCount });
    }
    await assertFreeSpace(storage);
    return pageCount;
  } catch (error) {
    if (error instanceof PdfImportError) throw error;
    throw new PdfImportError({ code: 'unreadable' }, { cause: error });
  }
}
