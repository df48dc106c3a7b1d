import { createCaptionTable, type DocumentLayout } from './pairFaces';
import { pairPage } from './pairPage';
import { isSameOffset } from './placement';
import { learnLineStyle } from './rankNameLines';
import type { PageAnalysis } from '../analyzePage';
import { getBottom } from '../boxes';
import type { CaptionLine } from '../names/captionLines';
import { findBest, groupItems } from '../statistics';
import { getWordKey } from '../text/embeddedText';

/** Headers and footers are within this share of the page's height from its top or bottom. */
const MARGIN_SHARE = 0.13;
/** How many placements are compared to find the usual one. It keeps the work linear. */
const MAX_SAMPLE_COUNT = 24;

/** Returns the lines in the top and bottom margins whose text repeats there on another page. */
function findRunningLines(pages: PageAnalysis[]): Set<CaptionLine> {
  const marginLines = pages.flatMap(({ scan: { pageIndex, pageSize }, lines }) =>
    lines
      .filter(
        ({ box }) =>
          getBottom(box) < MARGIN_SHARE * pageSize.height ||
          box.y > (1 - MARGIN_SHARE) * pageSize.height,
      )
      .map((line) => ({ line, pageIndex })),
  );
  const groups = [...groupItems(marginLines, ({ line }) => getWordKey(line.text)).values()];
  return new Set(
    groups
      .filter((group) => group.some(({ pageIndex }) => pageIndex !== group[0]?.pageIndex))
      .flatMap((group) => group.map(({ line }) => line)),
  );
}

function removeRunningLines(page: PageAnalysis, runningLines: Set<CaptionLine>): PageAnalysis {
  const lines = page.lines.filter((line) => !runningLines.has(line));
  if (lines.length === page.lines.length) return page;
  const captionTable = createCaptionTable(page.scan.faces, lines);
  const cleanedPage = { ...page, lines, captionTable };
  return { ...cleanedPage, pairings: pairPage(cleanedPage, null) };
}

/** Returns the placement that most faces share, or null if no two faces share one. */
function learnLayout(pages: PageAnalysis[]): DocumentLayout | null {
  const placements = pages.flatMap(({ pairings }) => pairings);
  const step = Math.ceil(placements.length / MAX_SAMPLE_COUNT);
  const groups = placements
    .filter((_, index) => index % step === 0)
    .map((model) => ({
      model,
      count: placements.filter((other) => isSameOffset(other, model)).length,
    }));
  const largestGroup = findBest(groups, ({ count }) => count);
  if (!largestGroup || largestGroup.count < 2) return null;

  const { model } = largestGroup;
  const captions = pages.flatMap(({ captionTable }) => captionTable[model.direction]);
  return { usualPlacement: model, lineStyle: learnLineStyle(captions) };
}

/** Pairs each page again without running headers and footers, and with the document's layout. */
export function pairDocument(analyses: PageAnalysis[]): PageAnalysis[] {
  if (analyses.length === 1) return analyses;
  const runningLines = findRunningLines(analyses);
  const pages = analyses.map((page) => removeRunningLines(page, runningLines));
  const layout = learnLayout(pages);
  return pages.map((page) => ({ ...page, pairings: pairPage(page, layout) }));
}
