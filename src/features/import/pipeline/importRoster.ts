import pLimit from 'p-limit';

import type { ImportCandidate, RosterImport } from '@/domain/entities/rosterImport';
import { PdfImportError } from '@/domain/errors';
import type { PageAnalysis } from '@/domain/importers/analyzePage';
import { resolveNames } from '@/domain/importers/resolveNames';

import { createImportSession, type ImportSession } from './createImportSession';
import { createProgressReporter } from './createProgressReporter';
import { cutPortraits, type Portrait } from './cutPortraits';
import type { ImportOptions, ImportServices } from './importTypes';
import { rejectOnAbort } from './rejectOnAbort';
import { scanPage } from './scanPage';
import { assertFreeSpace, validatePdf } from './validatePdf';

export type { ImportOptions, ImportServices };

/** Each page holds one render and the progress preview holds another: at most 3 exist. */
const CONCURRENT_PAGE_COUNT = 2;

type ImportedPage = { analysis: PageAnalysis; portraits: Portrait[] };

/** Returns one entry per page, which is null if the page failed. */
async function importPages(
  pdfUri: string,
  { storage }: ImportServices,
  session: ImportSession,
  options: ImportOptions,
): Promise<(ImportedPage | null)[]> {
  const pageCount = await validatePdf(pdfUri, storage, session);
  const reporter = createProgressReporter(pageCount, session, options);

  async function importPage(pageIndex: number): Promise<ImportedPage | null> {
    try {
      const analysis = await scanPage(pageIndex, session, reporter);
      const portraits = await cutPortraits(analysis, session);
      reporter.finishPage(pageIndex, portraits.length);
      return { analysis, portraits };
    } catch (error) {
      if (options.signal.aborted) throw error;
      await assertFreeSpace(storage);
      reporter.finishPage(pageIndex, 0);
      return null;
    }
  }

  const enqueue = pLimit(CONCURRENT_PAGE_COUNT);
  const pages = await Promise.all(
    Array.from({ length: pageCount }, (_, pageIndex) => enqueue(importPage, pageIndex)),
  );
  await reporter.showPreview(null);
  return pages;
}

function assembleRoster(results: (ImportedPage | null)[]): RosterImport {
  const pages = results.filter((page) => page !== null);
  const pageNames = resolveNames(pages.map(({ analysis }) => analysis));
  const faceNames = pageNames.flatMap((names) => names.faceNames);
  const portraits = pages.flatMap((page) => page.portraits);
  const candidates = portraits.flatMap((portrait, index): ImportCandidate[] => {
    const name = faceNames[index];
    return name ? [{ ...name, ...portrait }] : [];
  });
  if (candidates.length === 0) throw new PdfImportError({ code: 'no_faces' });

  return {
    pageCount: results.length,
    candidates,
    unmatchedNames: pageNames.flatMap((names) => names.unmatchedNames),
    failedPageIndexes: results.flatMap((page, pageIndex) => (page ? [] : [pageIndex])),
  };
}

/**
 * Finds the people in a PDF. Rejects with a `PdfImportError`, or with another error once `signal`
 * aborts. The only files that it leaves are the returned candidates' images. It keeps the PDF.
 */
export async function importRoster(
  pdfUri: string,
  services: ImportServices,
  { signal, onProgress }: ImportOptions,
): Promise<RosterImport> {
  // Aborted however the import ends, so that a failure also stops the pages that are still running.
  const controller = new AbortController();
  const session = createImportSession(pdfUri, services, controller.signal);
  const releaseWakeLock = services.system.acquireWakeLock();
  let keptUris: string[] = [];
  try {
    const pages = await rejectOnAbort(signal, () =>
      importPages(pdfUri, services, session, { signal: controller.signal, onProgress }),
    );
    const roster = assembleRoster(pages);
    keptUris = roster.candidates.flatMap(({ imagePath, thumbnailPath }) => [
      imagePath,
      thumbnailPath,
    ]);
    return roster;
  } finally {
    controller.abort();
    await session.deleteFilesExcept(keptUris);
    releaseWakeLock();
  }
}
