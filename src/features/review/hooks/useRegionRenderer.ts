import { useEffect, useState } from 'react';

import type { Rect } from '@/domain/entities/geometry';
import type { ImageFile } from '@/domain/services/ImageEditor';
import { createEngineQueue } from '@/features/import/pipeline/createEngineQueue';
import { renderPageRegion } from '@/features/import/pipeline/renderPageRegion';
import { useServices } from '@/hooks/useServices';

type RenderRegion = (pageIndex: number, region: Rect, maxSide: number) => Promise<ImageFile>;

/** A render rejects when it times out or the component unmounts, and its late file is deleted. */
export function useRegionRenderer(pdfUri: string): RenderRegion {
  const { pageRenderer, pageTimeoutMs, storage, system } = useServices();
  const [controller] = useState(() => new AbortController());
  const [runEngineCall] = useState(() => createEngineQueue(system, controller.signal));
  useEffect(() => () => controller.abort(), [controller]);

  return (pageIndex, region, maxSide) =>
    runEngineCall({
      run: () => renderPageRegion(pdfUri, pageIndex, region, maxSide, pageRenderer),
      timeoutMs: pageTimeoutMs,
      discard: ({ uri }) => storage.deleteCacheFile(uri),
    });
}
