import { FULL_RECT, type Rect, type Size } from '@/domain/entities/geometry';
import type { Services } from '@/domain/services/Services';
import type { RecognizedWord } from '@/domain/services/TextService';

/** Rectangles are normalized to the page, and `size` is in points. */
export type FixturePage = {
  size: Size;
  faces: Rect[];
  words: RecognizedWord[];
  embeddedText: string | null;
};

export type RosterFixture = { pages: FixturePage[] };

/** Absorbs the rounding error of a rectangle that ends exactly on the region's edge. */
const EDGE_TOLERANCE = 1e-9;

/**
 * Engines that treat every PDF as `fixture`. `createPageImage` returns a new URI for each render.
 * In any other image, the engines find no faces and no words.
 */
export function createFixtureEngines(
  fixture: RosterFixture,
  createPageImage: (pageIndex: number, scale: number, region: Rect) => Promise<string>,
): Pick<Services, 'pageRenderer' | 'faceService' | 'textService'> {
  const rendersByUri = new Map<string, { page: FixturePage; region: Rect }>();

  function getPage(pageIndex: number): FixturePage {
    const page = fixture.pages[pageIndex];
    if (!page) throw new RangeError(`Page does not exist: pageIndex=${pageIndex}`);
    return page;
  }

  return {
    pageRenderer: {
      getPageCount: async () => fixture.pages.length,
      getPageSize: async (_pdfUri, pageIndex) => getPage(pageIndex).size,
      readEmbeddedText: async (_pdfUri, pageIndex) => getPage(pageIndex).embeddedText,
      async renderPage(_pdfUri, pageIndex, scale, region = FULL_RECT) {
        const page = getPage(pageIndex);
        const imageUri = await createPageImage(pageIndex, scale, region);
        rendersByUri.set(imageUri, { page, region });
        return imageUri;
      },
    },
    faceService: {
      async detectFaces(imageUri) {
        const render = rendersByUri.get(imageUri);
        return render ? selectRectsInRegion(render.page.faces, render.region) : [];
      },
    },
    textService: {
      async readText(imageUri) {
        const render = rendersByUri.get(imageUri);
        return render ? selectRectsInRegion(render.page.words, render.region) : [];
      },
    },
  };
}

/** Returns the rectangles that lie wholly inside `region`, normalized to it. */
export function selectRectsInRegion<Item extends Rect>(rects: Item[], region: Rect): Item[] {
  return rects
    .map((rect) => ({
      ...rect,
      x: (rect.x - region.x) / region.w,
      y: (rect.y - region.y) / region.h,
      w: rect.w / region.w,
      h: rect.h / region.h,
    }))
    .filter(
      ({ x, y, w, h }) =>
        Math.min(x, y) >= -EDGE_TOLERANCE && Math.max(x + w, y + h) <= 1 + EDGE_TOLERANCE,
    );
}
