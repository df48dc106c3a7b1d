import type { Rect, Size } from './geometry';

/** A name as it was read from a page. */
type ReadName = {
  /** Unique within one import. */
  tempId: string;
  pageIndex: number;
  /** The name in spoken form ("Ada Okafor"), or '' if no name was found. */
  nameText: string;
  /** The name in the order and case of the page ("OKAFOR, Ada"), or ''. */
  printedName: string;
};

/** A face found in a PDF. It exists only during an import, and its files are in the cache. */
export type ImportCandidate = ReadName & {
  faceRect: Rect;
  /** The caption on the page, or null if the face has none. */
  captionRect: Rect | null;
  /** The URI of the original image, which shows the region `imageRect` of the page. */
  imagePath: string;
  imageRect: Rect;
  imageSize: Size;
  /** The default crop, normalized to the original image. */
  crop: Rect;
  /** The URI of a small image of `crop`. */
  thumbnailPath: string;
  /** 0–1. Covers the pairing as well as the reading. */
  confidence: number;
  included: boolean;
};

/** A caption that sits where the page's names do, but has no detected face. */
export type UnmatchedName = ReadName & {
  captionRect: Rect;
  /** Where the page's arrangement puts this caption's face. */
  expectedFaceRect: Rect;
};

export type RosterImport = {
  pageCount: number;
  /** Ordered by page, then row, then column. Never empty. */
  candidates: ImportCandidate[];
  unmatchedNames: UnmatchedName[];
  failedPageIndexes: number[];
};

export type ImportProgress = {
  pageCount: number;
  /** The first page that is not finished. */
  pageIndex: number;
  faceCount: number;
  /** A recent page. Its file exists until a later progress report replaces it. */
  preview: { imageUri: string; pageSize: Size; faceRects: Rect[] } | null;
};
