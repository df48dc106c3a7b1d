import { correctSpelling } from './correctSpelling';
import { createLine, groupWords } from './groupWords';
import { mergeNameFields } from './mergeNameFields';
import { isPrintedLine, removeNoiseWords, trimSymbols } from './noise';
import { splitNeighbors } from './splitNeighbors';
import type { TextLine } from './textLine';
import type { PageScan } from '../pageScan';

/** Returns the page's printed lines from top to bottom, with their spelling corrected. */
export function readLines({ words, faces, embeddedText }: PageScan): TextLine[] {
  const lines = splitNeighbors(groupWords(removeNoiseWords(words, faces)), faces)
    .map(trimSymbols)
    .filter((lineWords) => lineWords.length > 0)
    .map(createLine);
  const printedLines = correctSpelling(lines, embeddedText).filter(isPrintedLine);
  return mergeNameFields(printedLines).sort((first, second) => first.box.y - second.box.y);
}
