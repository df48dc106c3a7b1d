import type { Rect, Size } from '../entities/geometry';
import type { RecognizedWord } from '../services/TextService';

/** A rectangle in points. The import rules use points, so that both axes have the same unit. */
export type Box = Rect;

/** A recognized word whose rectangle is a `Box`. */
export type Word = RecognizedWord;

/** What the engines found on one page. */
export type PageScan = {
  pageIndex: number;
  pageSize: Size;
  /** Ordered by row, then column. */
  faces: Box[];
  words: Word[];
  embeddedText: string | null;
};

/** A region of a page, to be rendered at `scale` pixels per point. */
export type RenderRequest = { box: Box; scale: number };
