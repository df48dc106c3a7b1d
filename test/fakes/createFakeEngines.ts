import { denormalizeRect, type Rect } from '@/domain/entities/geometry';
import type { Services } from '@/domain/services/Services';

import type { FakeStorage } from './createFakeStorage';
import { decodeImage, encodeImage } from './fakeImages';
import {
  createFixtureEngines,
  type RosterFixture,
  selectRectsInRegion,
} from '../../dev/fakes/createFixtureEngines';

/**
 * The fixture engines on top of `storage`: renders are cache files, a deleted image cannot be
 * read, and faces are found in photos too. `fixture.pages` is read on each call.
 */
export function createFakeEngines(
  storage: FakeStorage,
  fixture: RosterFixture,
): Pick<Services, 'pageRenderer' | 'faceService' | 'textService'> {
  async function createPageImage(pageIndex: number, scale: number, region: Rect) {
    const page = fixture.pages[pageIndex]!;
    const { w, h } = denormalizeRect(region, page.size);
    const content = encodeImage({
      label: `page ${pageIndex + 1}`,
      size: { width: Math.round(w * scale), height: Math.round(h * scale) },
      faces: selectRectsInRegion(page.faces, region),
    });
    return storage.writeCacheFile('jpg', content);
  }

  const { pageRenderer, textService } = createFixtureEngines(fixture, createPageImage);
  const readImage = async (imageUri: string) => decodeImage(storage.readFile(imageUri));

  return {
    pageRenderer,
    faceService: { detectFaces: async (imageUri) => (await readImage(imageUri)).faces },
    textService: {
      readText: (imageUri) => readImage(imageUri).then(() => textService.readText(imageUri)),
    },
  };
}
