import { touchesCutEdge } from './cutEdges';
import { mapFromRegion } from '../../entities/geometry';
import type { RecognizedWord } from '../../services/TextService';
import { getArea, getOverlapRatio, padBox } from '../boxes';
import { indexBoxes } from '../indexBoxes';
import type { Box, PageScan, Word } from '../pageScan';
import { getMean } from '../statistics';

/** Two words that overlap by this share of the smaller one are readings of the same print. */
const MIN_DUPLICATE_OVERLAP = 0.4;
/** In word heights. A word this close to the edge of a region may be cut by it. */
const CUT_MARGIN = { x: 1, y: 0.2 };
/** A later reading is from a sharper render, so it wins unless it is this much less confident. */
const CONFIDENCE_ALLOWANCE = 0.1;

/** Adds the words read from a render of `region`. Of two readings, the more confident one stays. */
export function mergeWords(scan: PageScan, region: Box, words: RecognizedWord[]): PageScan {
  const searchWords = indexBoxes(scan.words, (word) => word);
  const findRivals = (word: Word): Word[] =>
    searchWords(word).filter((known) => getOverlapRatio(known, word) >= MIN_DUPLICATE_OVERLAP);
  const addedWords = words
    .map((word) => ({ ...word, ...mapFromRegion(word, region), text: word.text.trim() }))
    .filter((word) => word.text !== '' && getArea(word) > 0)
    .filter((word) => {
      const paddedBox = padBox(word, CUT_MARGIN.x * word.h, CUT_MARGIN.y * word.h);
      return !touchesCutEdge(paddedBox, region, scan.pageSize);
    })
    .filter((word) => {
      const rivalConfidence = getMean(findRivals(word).map((rival) => rival.confidence));
      return word.confidence + CONFIDENCE_ALLOWANCE >= rivalConfidence;
    });
  const replacedWords = new Set(addedWords.flatMap(findRivals));
  return {
    ...scan,
    words: [...scan.words.filter((word) => !replacedWords.has(word)), ...addedWords],
  };
}
