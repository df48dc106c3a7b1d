import { filterCaptionTable } from './captionTable';
import type { DocumentLayout } from './pairFaces';
import { pairPage } from './pairPage';
import { DIRECTIONS, isSameOffset, type Placement } from './placement';
import { learnLineStyle, MIN_PLAUSIBLE_SCORE } from './rankNameLines';
import type { PageAnalysis } from '../analyzePage';
import { getBottom } from '../boxes';
import type { CaptionLine } from '../names/captionLines';
import { findBest, groupItems, sampleEvenly } from '../statistics';
import { getWordKey } from '../text/embeddedText';

/** Headers and footers are within this share of the page's height from its top or bottom. */
const MARGIN_SHARE = 0.13;
const MIN_GRID_SIZE = 3;
/** Two faces can have text at the same offset by chance. */
const MIN_USUAL_COUNT = 3;
/** How many placements are compared to find the usual one. It keeps the work linear. */
const MAX_SAMPLE_COUNT = 24;

/** Returns the lines in the page's top and bottom margins, except the names of a grid. */
function listMarginLines({ scan: { pageSize }, lines, pairings }: PageAnalysis): CaptionLine[] {
  const gridLines =
    pairings.length >= MIN_GRID_SIZE
      ? pairings.filter(({ isDoubtful }) => !isDoubtful).map(({ line }) => line)
      : [];
  const margin = MARGIN_SHARE * pageSize.height;
  return lines
    .filter(({ box }) => getBottom(box) < margin || box.y > pageSize.height - margin)
    .filter((line) => !gridLines.includes(line));
}

/** Returns the margin lines whose text repeats in the margin of another page. */
function findRunningLines(pages: PageAnalysis[]): Set<CaptionLine> {
  const marginLines = pages.flatMap((page, pageIndex) =>
    listMarginLines(page).map((line) => ({ line, pageIndex })),
  );
  const groups = [...groupItems(marginLines, ({ line }) => getWordKey(line.text)).values()];
  return new Set(
    groups
      .filter((group) => group.some(({ pageIndex }) => pageIndex !== group[0]?.pageIndex))
      .flatMap((group) => group.map(({ line }) => line)),
  );
}

function removeRunningLines(page: PageAnalysis, runningLines: Set<CaptionLine>): PageAnalysis {
  const isKept = (line: CaptionLine): boolean => !runningLines.has(line);
  return {
    ...page,
    lines: page.lines.filter(isKept),
    captionTable: filterCaptionTable(page.captionTable, isKept),
    pairings: page.pairings.filter(({ line }) => isKept(line)),
  };
}

/** A page that has no pairings may have names that are too far away for it to accept alone. */
function listPlacements({ pairings, captionTable }: PageAnalysis): Placement[] {
  if (pairings.length > 0) return pairings;
  return DIRECTIONS.flatMap((direction) => captionTable[direction]).flatMap(
    ({ face, direction, lines }) => {
      const line = lines.find(({ nameScore }) => nameScore >= MIN_PLAUSIBLE_SCORE);
      return line ? [{ face, line, direction }] : [];
    },
  );
}

/** Returns the placement that most faces share, or null if too few share one. */
function learnLayout(pages: PageAnalysis[]): DocumentLayout | null {
  const placements = pages.flatMap(listPlacements);
  const groups = sampleEvenly(placements, MAX_SAMPLE_COUNT).map((model) => ({
    model,
    count: placements.filter((other) => isSameOffset(other, model)).length,
  }));
  const largestGroup = findBest(groups, ({ count }) => count);
  if (!largestGroup || largestGroup.count < MIN_USUAL_COUNT) return null;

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
