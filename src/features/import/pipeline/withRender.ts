import { normalizeRect } from '@/domain/entities/geometry';
import type { PageScan, RenderRequest } from '@/domain/importers/pageScan';

import type { ImportSession } from './createImportSession';

/** Renders a region of `page`, and deletes the render when `readImage` has settled. */
export async function withRender<Result>(
  session: ImportSession,
  page: PageScan,
  { box, scale }: RenderRequest,
  readImage: (imageUri: string) => Promise<Result>,
): Promise<Result> {
  const region = normalizeRect(box, page.pageSize);
  const imageUri = await session.renderPage(page.pageIndex, scale, region);
  try {
    return await readImage(imageUri);
  } finally {
    await session.deleteFile(imageUri);
  }
}
