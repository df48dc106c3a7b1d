import type { Rect } from '@/domain/entities/geometry';
import type { Services } from '@/domain/services/Services';

import { drawRosterPage } from './drawRosterPage';
import { loadPortrait } from './portraits';
import type { RosterEntry } from './rosterSeeds';
import type { CacheFiles } from '../engines/CacheFiles';
import { buildRosterFixture } from '../fakes/buildRosterFixture';
import { createFixtureEngines, type FixturePage } from '../fakes/createFixtureEngines';

/** Replaces the face detection of one page. */
export type PageFault = { pageIndex: number; detectFaces: () => Promise<never> };

const PEOPLE_PER_PAGE = 12;
const LOW_CONFIDENCE = 0.45;

/** The face in the landscape photo that a scenario's picker returns. */
const PHOTO_FACE_RECT: Rect = { x: 0.34, y: 0.24, w: 0.36, h: 0.54 };

/** Returns what the engines report for `page`. Like a scan, it has no embedded text. */
function applyRecognitionFlaws(page: FixturePage, entries: RosterEntry[]): FixturePage {
  const lowConfidenceTexts = entries
    .filter((entry) => entry.isLowConfidence)
    .flatMap((entry) => entry.printedName?.split(' '));

  return {
    size: page.size,
    faces: page.faces.filter((_, index) => !entries[index]?.isFaceUndetected),
    words: page.words.map((word) =>
      lowConfidenceTexts.includes(word.text) ? { ...word, confidence: LOW_CONFIDENCE } : word,
    ),
    embeddedText: null,
  };
}

/** Fixture engines that read every PDF as `roster`, and find one face in any other image. */
export function createRosterEngines(
  cache: CacheFiles,
  roster: RosterEntry[],
  pageFault?: PageFault,
): Pick<Services, 'pageRenderer' | 'faceService' | 'textService'> {
  const names = roster.map((entry) => entry.printedName);
  const printedPages = buildRosterFixture(names, { peoplePerPage: PEOPLE_PER_PAGE }).pages;
  const pageIndexesByUri = new Map<string, number>();

  function getPageEntries(pageIndex: number): RosterEntry[] {
    return roster.slice(pageIndex * PEOPLE_PER_PAGE, (pageIndex + 1) * PEOPLE_PER_PAGE);
  }

  async function createPageImage(pageIndex: number, scale: number, region: Rect): Promise<string> {
    const page = printedPages[pageIndex];
    if (!page) throw new RangeError(`Page does not exist: pageIndex=${pageIndex}`);
    const portraits = await Promise.all(
      getPageEntries(pageIndex).map((entry) => loadPortrait(entry.personIndex)),
    );
    const uri = cache.createFile(await drawRosterPage(page, portraits, scale, region));
    pageIndexesByUri.set(uri, pageIndex);
    return uri;
  }

  const pages = printedPages.map((page, index) =>
    applyRecognitionFlaws(page, getPageEntries(index)),
  );
  const engines = createFixtureEngines({ pages }, createPageImage);

  async function detectFaces(imageUri: string): Promise<Rect[]> {
    const pageIndex = pageIndexesByUri.get(imageUri);
    if (pageIndex === undefined) return [PHOTO_FACE_RECT];
    if (pageIndex === pageFault?.pageIndex) return pageFault.detectFaces();
    return engines.faceService.detectFaces(imageUri);
  }

  return { ...engines, faceService: { detectFaces } };
}
