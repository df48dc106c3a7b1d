import { MAX_RENDER_PIXELS } from '@/constants/limits';
import { FULL_RECT } from '@/domain/entities/geometry';
import { renderPageRegion } from '@/features/import/pipeline/renderPageRegion';
import { decodeImage } from '@test/fakes/fakeImages';

import { setUpImport } from './setUpImport';

describe('renderPageRegion', () => {
  it('renders the longest side of the region at maxSide', async () => {
    const { services, pdfUri } = setUpImport();
    const region = { x: 0.25, y: 0.5, w: 0.5, h: 153 / 792 };
    const { uri, size } = await renderPageRegion(pdfUri, 0, region, 1000, services.pageRenderer);
    expect(size).toEqual({ width: 1000, height: 500 });
    expect(decodeImage(services.storage.readFile(uri)).size).toEqual(size);
  });

  it('stays within the pixel cap', async () => {
    const { services, pdfUri } = setUpImport();
    const { size } = await renderPageRegion(pdfUri, 0, FULL_RECT, 20_000, services.pageRenderer);
    expect(size.width * size.height).toBeLessThanOrEqual(MAX_RENDER_PIXELS);
  });
});
