import { BADGE_CONFIDENCE_THRESHOLD } from '@/constants/limits';
import type { PageScan } from '@/domain/importers/pageScan';

import { buildPage, NAMES, printGrid, printLine, resolveFaces } from './pageFixtures';

const SIX_NAMES = NAMES.slice(0, 6);

const listBadgedNames = (page: PageScan) =>
  resolveFaces(page)
    .filter(({ included, confidence }) => included && confidence < BADGE_CONFIDENCE_THRESHOLD)
    .map(({ nameText }) => nameText);

describe('the review badge', () => {
  const doubtfulCaption = { text: 'Imani Brooks', confidence: 0.55 };

  it('is absent on a clean page', () => {
    expect(listBadgedNames(buildPage(printGrid(SIX_NAMES)))).toEqual([]);
  });

  it('marks a doubtful reading', () => {
    expect(listBadgedNames(buildPage(printGrid([doubtfulCaption, ...SIX_NAMES])))).toEqual([
      'Imani Brooks',
    ]);
  });

  it('marks a name that ends at a misread word', () => {
    expect(listBadgedNames(buildPage(printGrid(['Imani Rose Br0oks', ...SIX_NAMES])))).toEqual([
      'Imani Rose',
    ]);
  });

  it('is absent when embedded text confirms a doubtful reading', () => {
    const page = buildPage(printGrid([doubtfulCaption, ...SIX_NAMES]));
    expect(listBadgedNames({ ...page, embeddedText: NAMES.join('\n') })).toEqual([]);
  });

  it('marks a name that the embedded text lacks', () => {
    const page = buildPage(printGrid(['Imani Brooks', ...SIX_NAMES]));
    expect(listBadgedNames({ ...page, embeddedText: SIX_NAMES.join('\n') })).toEqual([
      'Imani Brooks',
    ]);
  });

  it('marks only the lowest level of an engine that reports 0.3, 0.5 and 1', () => {
    const captions = [0.3, 0.5, 1].map((confidence, index) => ({
      text: NAMES[index]!,
      confidence,
    }));
    expect(listBadgedNames(buildPage(printGrid(captions)))).toEqual([NAMES[0]]);
  });

  it('marks every name when the names above explain the page as well as those below', () => {
    const namesAbove = { words: printGrid(NAMES.slice(3, 6), { direction: 'above' }).words };
    const page = buildPage(printGrid(NAMES.slice(0, 3)), namesAbove);
    expect(listBadgedNames(page)).toEqual(NAMES.slice(0, 3));
  });

  it('marks a name whose wording is that of a job', () => {
    expect(listBadgedNames(buildPage(printGrid(['Anthony Head', ...SIX_NAMES])))).toEqual([
      'Anthony Head',
    ]);
  });

  it("marks a single face's name if another name is also near", () => {
    const nameBeside = { words: printGrid(['Dev Malhotra'], { direction: 'right' }).words };
    expect(listBadgedNames(buildPage(printGrid(['Ada Okafor']), nameBeside))).toEqual([
      'Ada Okafor',
    ]);
  });

  it('marks the name under a group photo', () => {
    const group = printGrid([[], [], [], []], { columnCount: 4, columnPitch: 50 });
    expect(listBadgedNames(buildPage(group, printLine('Ada Okafor', 70, 220)))).toEqual([
      'Ada Okafor',
    ]);
  });
});
