import { Directory, File, Paths } from 'expo-file-system';

import { PdfImportError } from '@/domain/errors';
import type { PageRenderer } from '@/domain/services/PageRenderer';
import { PageVision, PageVisionErrorCode } from '@modules/page-vision';

import { RENDER_DIRECTORY_NAME } from './cacheDirectories';
import { createId } from './createId';

export const pageRenderer: PageRenderer = {
  async getPageCount(pdfUri) {
    try {
      return await PageVision.getPageCount(pdfUri);
    } catch (cause) {
      throw new PdfImportError(
        { code: isPasswordError(cause) ? 'encrypted' : 'unreadable' },
        { cause },
      );
    }
  },

  getPageSize(pdfUri, pageIndex) {
    return PageVision.getPageSize(pdfUri, pageIndex);
  },

  async renderPage(pdfUri, pageIndex, scale, region) {
    // Native code never creates the directory, so a render that outlives `clearCache` leaves no file.
    const outputDirectory = new Directory(Paths.cache, RENDER_DIRECTORY_NAME);
    outputDirectory.create({ idempotent: true });
    const outputUri = new File(outputDirectory, `${createId()}.jpg`).uri;
    await PageVision.renderPage(pdfUri, pageIndex, scale, outputUri, region ?? null);
    return outputUri;
  },

  async readEmbeddedText(pdfUri, pageIndex) {
    const text = await PageVision.readEmbeddedText(pdfUri, pageIndex);
    return text?.trim() ? text : null;
  },
};

function isPasswordError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === PageVisionErrorCode.pdfEncrypted
  );
}
