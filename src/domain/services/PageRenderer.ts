import type { Rect, Size } from '../entities/geometry';

/** Reads PDFs. Page geometry is as displayed: the crop box, after the page's rotation. */
export interface PageRenderer {
  /** Rejects with a `PdfImportError` whose code is `encrypted` or `unreadable`. */
  getPageCount(pdfUri: string): Promise<number>;
  /** Returns the size in points. */
  getPageSize(pdfUri: string, pageIndex: number): Promise<Size>;
  /**
   * Renders `region` (default: the whole page) at `scale` pixels per point into a new cache file,
   * and returns its URI. The caller keeps the result within `MAX_RENDER_PIXELS` and deletes it.
   */
  renderPage(pdfUri: string, pageIndex: number, scale: number, region?: Rect): Promise<string>;
  /** Returns null if the page has no text layer or the platform cannot read it. */
  readEmbeddedText(pdfUri: string, pageIndex: number): Promise<string | null>;
}
