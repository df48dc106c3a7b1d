import type { Rect } from '@/domain/entities/geometry';
import { analyzePage, type PageAnalysis } from '@/domain/importers/analyzePage';
import { getPageBox } from '@/domain/importers/boxes';
import type { PageScan } from '@/domain/importers/pageScan';
import { mergeFaces } from '@/domain/importers/scanning/mergeFaces';
import { mergeWords } from '@/domain/importers/scanning/mergeWords';
import { planFaceScans } from '@/domain/importers/scanning/planFaceScans';
import { planCaptionScans, planSmallPrintScans } from '@/domain/importers/scanning/planTextScans';
import { getFirstPassScale } from '@/domain/importers/scanning/renderScale';

import type { ImportSession } from './createImportSession';
import type { ProgressReporter } from './createProgressReporter';
import { withRender } from './withRender';

/** A further pass: the regions that it renders, and how it adds one of them to the scan. */
type Refinement = {
  planScans: typeof planFaceScans;
  scanImage(scan: PageScan, box: Rect, imageUri: string, session: ImportSession): Promise<PageScan>;
};

const scanFaces: Refinement['scanImage'] = async (scan, box, imageUri, session) =>
  mergeFaces(scan, box, await session.detectFaces(imageUri));

const scanWords: Refinement['scanImage'] = async (scan, box, imageUri, session) =>
  mergeWords(scan, box, await session.readText(imageUri));

const REFINEMENTS: Refinement[] = [
  { planScans: planSmallPrintScans, scanImage: scanWords },
  { planScans: planFaceScans, scanImage: scanFaces },
  { planScans: planCaptionScans, scanImage: scanWords },
];

async function runFirstPass(
  pageIndex: number,
  session: ImportSession,
  reporter: ProgressReporter,
): Promise<PageScan> {
  const pageSize = await session.getPageSize(pageIndex);
  const pageBox = getPageBox(pageSize);
  const imageUri = await session.renderPage(pageIndex, getFirstPassScale(pageSize));
  const wordsResult = session.readText(imageUri);
  const facesResult = session.detectFaces(imageUri);
  // The import works without embedded text.
  const embeddedTextResult = session.readEmbeddedText(pageIndex).catch(() => null);

  try {
    const [words, faceRects, embeddedText] = await Promise.all([
      wordsResult,
      facesResult,
      embeddedTextResult,
    ]);
    await reporter.showPreview({ imageUri, pageSize, faceRects });
    const emptyScan = { pageIndex, pageSize, faces: [], words: [], embeddedText };
    return mergeWords(mergeFaces(emptyScan, pageBox, faceRects), pageBox, words);
  } catch (error) {
    await Promise.allSettled([wordsResult, facesResult]);
    await session.deleteFile(imageUri);
    throw error;
  }
}

async function refinePage(
  analysis: PageAnalysis,
  { planScans, scanImage }: Refinement,
  session: ImportSession,
): Promise<PageAnalysis> {
  let { scan } = analysis;
  for (const request of planScans(analysis)) {
    const refinedScan = await withRender(session, scan, request, (imageUri) =>
      scanImage(scan, request.box, imageUri, session),
    ).catch(() => null);
    // A failed refinement leaves the page with what the earlier passes found.
    if (!refinedScan) break;
    scan = refinedScan;
  }
  return scan === analysis.scan ? analysis : analyzePage(scan);
}

/** Finds the faces and text of one page. It holds at most one render at a time. */
export async function scanPage(
  pageIndex: number,
  session: ImportSession,
  reporter: ProgressReporter,
): Promise<PageAnalysis> {
  let analysis = analyzePage(await runFirstPass(pageIndex, session, reporter));
  for (const refinement of REFINEMENTS) {
    analysis = await refinePage(analysis, refinement, session);
  }
  return analysis;
}
