import { appendPeople, createEmptyRecord } from '@/domain/decks/records';
import type { Services } from '@/domain/services/Services';
import { type PersonDraft, preparePeople } from '@/features/people/services/preparePeople';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';
import { strings } from '@/strings';

import { SAMPLE_IMAGE_SIZE, SAMPLE_PEOPLE } from '../samplePeople';

export async function addSampleDeck(
  { onProgress }: { onProgress?: (fraction: number) => void },
  services: Services,
): Promise<void> {
  const { deckStore, system } = services;
  const deck = { id: system.createId(), name: strings.decks.sampleName, isSample: true };
  try {
    const drafts = await loadSampleDrafts(services);
    const { newPeople, imageCopies } = await preparePeople(deck.id, drafts, services);
    const record = appendPeople(createEmptyRecord(deck, system.getCurrentTime()), newPeople);
    await deckStore.insertDeck(record, { imageCopies, onProgress });
  } finally {
    await clearTemporaryFiles(services);
  }
}

function loadSampleDrafts({ storage }: Services): Promise<PersonDraft[]> {
  return Promise.all(
    SAMPLE_PEOPLE.map(async ({ name, imageModule, thumbnailModule }) => ({
      name,
      importedName: null,
      note: '',
      photo: {
        originalUri: await storage.loadBundledImage(imageModule),
        originalSize: SAMPLE_IMAGE_SIZE,
        storedOriginalPath: null,
        crop: null,
        thumbnailUri: await storage.loadBundledImage(thumbnailModule),
      },
    })),
  );
}
