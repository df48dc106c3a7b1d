import { MAX_RENDER_PIXELS } from '@/constants/limits';
import { analyzePage } from '@/domain/importers/analyzePage';
import { getArea, getOverlapRatio } from '@/domain/importers/boxes';
import { framePortraits, planPortraitRender } from '@/domain/importers/framePortraits';
import type { PageScan } from '@/domain/importers/pageScan';

import { buildPage, NAMES, printGrid, printLine } from './pageFixtures';

const FACE = { x: 280, y: 300, w: 40, h: 60 };

const framePage = (page: PageScan) => framePortraits(analyzePage(page));

describe('the default crop', () => {
  it("is a centered square of 1.4 times the mean of the face's width and height", () => {
    expect(framePage(buildPage({ faces: [FACE] }))[0]!.crop).toEqual({
      x: 265,
      y: 295,
      w: 70,
      h: 70,
    });
  });

  it('moves away from a caption without shrinking', () => {
    const [frame] = framePage(
      buildPage({ faces: [FACE] }, printLine('Ada Okafor', 300, 362, 'center')),
    );
    expect(frame!.crop.y + frame!.crop.h).toBeLessThan(362);
    expect(frame!.crop.w).toBe(70);
  });

  it('shrinks between two captions', () => {
    const captions = [288, 362].map((y) => printLine('Ada Okafor', 300, y, 'center'));
    const [frame] = framePage(buildPage({ faces: [FACE] }, ...captions));
    expect(frame!.crop.y).toBeGreaterThan(297);
    expect(frame!.crop.y + frame!.crop.h).toBeLessThan(362);
  });

  it('stays on the page', () => {
    const [frame] = framePage(buildPage({ faces: [{ ...FACE, x: 0, y: 0 }] }));
    expect(frame!.crop).toEqual({ x: 0, y: 0, w: 70, h: 70 });
  });
});

describe('the original', () => {
  const tightPage = buildPage(printGrid(NAMES, { columnPitch: 70, rowPitch: 82, photoHeight: 62 }));

  it('leaves room to widen the crop', () => {
    const [frame] = framePage(buildPage({ faces: [FACE] }));
    expect(getArea(frame!.original)).toBeGreaterThan(2 * getArea(frame!.crop));
  });

  it('shows no text', () => {
    const visibleWords = framePage(tightPage).flatMap(({ original }) =>
      tightPage.words.filter((word) => getOverlapRatio(word, original) > 0),
    );
    expect(visibleWords).toEqual([]);
  });

  it('shows no other face', () => {
    const page = buildPage(printGrid([[], [], []], { columnPitch: 55 }));
    const visibleFaces = framePage(page).map(({ original }) =>
      page.faces.filter((face) => getOverlapRatio(face, original) > 0),
    );
    expect(visibleFaces).toEqual(page.faces.map((face) => [face]));
  });
});

describe('the portrait render', () => {
  it('has at least 300 pixels per inch on a full page', () => {
    expect(planPortraitRender(framePage(buildPage(printGrid(NAMES)))).scale).toBeGreaterThanOrEqual(
      300 / 72,
    );
  });

  it('stays within the pixel cap on a poster', () => {
    const page = {
      ...buildPage({ faces: [FACE, { ...FACE, x: 2200, y: 3100 }] }),
      pageSize: { width: 2384, height: 3370 },
    };
    const { box, scale } = planPortraitRender(framePage(page));
    expect(getArea(box) * scale ** 2).toBeLessThanOrEqual(MAX_RENDER_PIXELS);
  });
});
