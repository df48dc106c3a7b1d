import type { Box } from '../pageScan';

/**
 * How a line compares with the page's embedded text.
 * - `confirmed`: it matches closely.
 * - `uncertain`: it matches loosely, or the embedded line has more words than were read.
 * - `absent`: the page has usable embedded text, and the line is not in it.
 * - `unchecked`: the page has none.
 */
export type Spelling = 'confirmed' | 'uncertain' | 'absent' | 'unchecked';

/** Words that are printed side by side and belong to one caption or paragraph. */
export type TextLine = {
  box: Box;
  text: string;
  /** In points, estimated from the words' widths. Bold type measures larger. */
  fontSize: number;
  /** The recognizer's confidence in each word of `text` as it was read. */
  wordConfidences: number[];
  spelling: Spelling;
};
