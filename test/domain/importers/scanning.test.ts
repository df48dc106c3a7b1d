import { mapToRegion } from '@/domain/entities/geometry';
import { analyzePage } from '@/domain/importers/analyzePage';
import { containsCenter, getPageBox } from '@/domain/importers/boxes';
import { mergeFaces } from '@/domain/importers/scanning/mergeFaces';
import { mergeWords } from '@/domain/importers/scanning/mergeWords';
import { planFaceScans } from '@/domain/importers/scanning/planFaceScans';
import { planCaptionScans, planSmallPrintScans } from '@/domain/importers/scanning/planTextScans';

import { buildPage, NAMES, printGrid } from './pageFixtures';

const REGION = { x: 100, y: 100, w: 200, h: 200 };

describe('further passes', () => {
  it('are not planned for a plain page', () => {
    const analysis = analyzePage(buildPage(printGrid(NAMES)));
    expect(
      [planSmallPrintScans, planFaceScans, planCaptionScans].flatMap((plan) => plan(analysis)),
    ).toEqual([]);
  });

  it('read the whole page at a higher scale for doubtful small print', () => {
    const page = buildPage(
      printGrid(NAMES.map((text) => ({ text, fontSize: 6, confidence: 0.4 }))),
    );
    expect(planSmallPrintScans(analyzePage(page))).toEqual([
      { box: getPageBox(page.pageSize), scale: 4 },
    ]);
  });

  it('read only the region of a missing caption', () => {
    const page = buildPage(printGrid([[], ...NAMES.slice(1)]));
    const missingWord = printGrid(NAMES).words![0]!;
    expect(
      planCaptionScans(analyzePage(page)).map(({ box }) => containsCenter(box, missingWord)),
    ).toEqual([true]);
  });

  it('detect in one tile around a name without a face', () => {
    const page = buildPage(printGrid(NAMES, { facelessIndexes: [7] }));
    const missingFace = printGrid(NAMES).faces![7]!;
    expect(
      planFaceScans(analyzePage(page)).map(({ box }) => containsCenter(box, missingFace)),
    ).toEqual([true]);
  });

  it('detect in tiles over a page that has names but no faces', () => {
    const { faces, words } = printGrid(NAMES);
    const tiles = planFaceScans(analyzePage(buildPage({ words })));
    expect(faces!.filter((face) => !tiles.some(({ box }) => containsCenter(box, face)))).toEqual(
      [],
    );
  });
});

describe('mergeFaces', () => {
  const face = { x: 150, y: 150, w: 50, h: 50 };

  it('orders faces by row and then column, although a row is not level', () => {
    const faces = [
      { ...face, x: 100, y: 170 },
      { ...face, x: 300 },
      { ...face, y: 300 },
    ];
    const page = buildPage({ faces: [...faces].reverse() });
    expect(mergeFaces(page, REGION, []).faces).toEqual(faces);
  });

  it('keeps one box for a face that two passes found', () => {
    const secondBox = mapToRegion({ ...face, x: 155 }, REGION);
    expect(mergeFaces(buildPage({ faces: [face] }), REGION, [secondBox]).faces).toEqual([face]);
  });

  it("drops a face that the tile's edge cuts", () => {
    expect(mergeFaces(buildPage(), REGION, [{ x: 0.9, y: 0.4, w: 0.1, h: 0.2 }]).faces).toEqual([]);
  });
});

describe('mergeWords', () => {
  const box = { x: 150, y: 150, w: 40, h: 10 };
  const page = buildPage({ words: [{ ...box, text: 'First', confidence: 0.6 }] });
  const mergeSecondReading = (confidence: number) =>
    mergeWords(page, REGION, [
      { ...mapToRegion(box, REGION), text: 'Second', confidence },
    ]).words.map(({ text }) => text);

  it('replaces a word by a more confident reading', () => {
    expect(mergeSecondReading(0.9)).toEqual(['Second']);
  });

  it('keeps a word against a less confident reading', () => {
    expect(mergeSecondReading(0.3)).toEqual(['First']);
  });
});
