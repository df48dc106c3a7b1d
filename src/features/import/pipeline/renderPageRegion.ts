import { denormalizeRect, type Rect } from '@/domain/entities/geometry';
import { limitRenderScale } from '@/domain/importers/scanning/renderScale';
import type { ImageFile } from '@/domain/services/ImageEditor';
import type { PageRenderer } from '@/domain/services/PageRenderer';

/**
 * Renders `region` with a longest side of about `maxSide` pixels. The caller deletes the file.
 * `size` can differ from the file's by a pixel, because each renderer rounds in its own way.
 */
export async function renderPageRegion(
  pdfUri: string,
  pageIndex: number,
  region: Rect,
  maxSide: number,
  pageRenderer: PageRenderer,
): Promise<ImageFile> {
  const box = denormalizeRect(region, await pageRenderer.getPageSize(pdfUri, pageIndex));
  const scale = limitRenderScale(maxSide / Math.max(box.w, box.h), box);
  return {
    uri: await pageRenderer.renderPage(pdfUri, pageIndex, scale, region),
    size: {
      width: Math.max(1, Math.round(box.w * scale)),
      height: Math.max(1, Math.round(box.h * scale)),
    },
  };
}
