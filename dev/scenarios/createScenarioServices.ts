import type { MediaPicker } from '@/domain/services/MediaPicker';
import type { Services } from '@/domain/services/Services';
import { createStores } from '@/infrastructure/stores/createStores';

import { createRosterEngines } from './createRosterEngines';
import { LANDSCAPE_SIZE } from './deckSeeds';
import { drawPhoto } from './portraits';
import { UPDATED_BIOLOGY_ROSTER } from './rosterSeeds';
import { getScenarios, type Scenario } from './scenarios';
import { seedDecks } from './seedDecks';
import { createPreviewServices } from '../createPreviewServices';
import type { CacheFiles } from '../engines/CacheFiles';
import { createBrowserStorage } from '../storage/createBrowserStorage';
import { createMemoryBackend } from '../storage/createMemoryBackend';

const PDF_FILE_NAME = 'Biology 101 roster.pdf';
const PHOTO_PERSON_INDEX = 42;

function findScenario(query: URLSearchParams): Scenario {
  const scenarios = new Map(Object.entries(getScenarios(query)));
  const name = query.get('scenario') ?? '';
  const scenario = scenarios.get(name);
  if (!scenario) {
    const validNames = [...scenarios.keys()].join('\n');
    throw new Error(`Unknown scenario "${name}". The valid names are:\n\n${validNames}`);
  }
  return scenario;
}

/** Returns a picker that answers without a dialog. */
function createPicker(scenario: Scenario, cache: CacheFiles): MediaPicker {
  let hasInterruptedPhoto = scenario.hasInterruptedPhoto;

  async function createPhoto(): Promise<string> {
    return cache.createFile(await drawPhoto(PHOTO_PERSON_INDEX, LANDSCAPE_SIZE));
  }

  return {
    pickPdf: async () => ({ uri: cache.createFile(new Blob(['%PDF-1.7'])), name: PDF_FILE_NAME }),
    pickPhoto: createPhoto,
    capturePhoto: createPhoto,
    async getInterruptedPhoto() {
      if (!hasInterruptedPhoto) return null;
      hasInterruptedPhoto = false;
      return createPhoto();
    },
    ...scenario.mediaPicker,
  };
}

/** Builds the services of the scenario that `query` names, on storage that a reload discards. */
export async function createScenarioServices(query: URLSearchParams): Promise<Services> {
  const scenario = findScenario(query);
  const { decks = [], rawRecords = {}, roster = UPDATED_BIOLOGY_ROSTER } = scenario;
  const storage = createBrowserStorage(createMemoryBackend());

  await seedDecks(storage, decks);
  for (const [key, value] of Object.entries(rawRecords)) await storage.writeRecord(key, value);

  const engines = createRosterEngines(storage, roster, scenario.pageFault);
  return {
    ...createPreviewServices({ ...storage, ...scenario.storage }),
    ...createStores({ ...storage, ...scenario.storeStorage }),
    ...engines,
    pageRenderer: { ...engines.pageRenderer, ...scenario.pageRenderer },
    mediaPicker: createPicker(scenario, storage),
  };
}
