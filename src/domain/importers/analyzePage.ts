import { adjustNameScores } from './names/adjustNameScores';
import { type CaptionLine, createCaptionLines } from './names/captionLines';
import type { PageScan } from './pageScan';
import { type CaptionTable, createCaptionTable } from './pairing/captionTable';
import type { Pairing } from './pairing/pairFaces';
import { pairPage } from './pairing/pairPage';
import { readLines } from './text/readLines';

/** What one page shows by itself. `resolveNames` settles the names with the whole document. */
export type PageAnalysis = {
  scan: PageScan;
  lines: CaptionLine[];
  captionTable: CaptionTable;
  /** The page's main arrangement comes first. */
  pairings: Pairing[];
};

export function analyzePage(scan: PageScan): PageAnalysis {
  const lines = createCaptionLines(readLines(scan));
  adjustNameScores(lines);
  const captionTable = createCaptionTable(scan.faces, lines);
  return { scan, lines, captionTable, pairings: pairPage({ scan, lines, captionTable }, null) };
}
