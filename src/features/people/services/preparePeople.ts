import type { NewPerson } from '@/domain/decks/records';
import type { PhotoDraft } from '@/domain/entities/photoDraft';
import type { ImageCopy } from '@/domain/repositories/DeckStore';
import type { Services } from '@/domain/services/Services';

import { prepareImages } from './prepareImages';

export type PersonDraft = Pick<NewPerson, 'name' | 'importedName' | 'note'> & { photo: PhotoDraft };

type PreparedPeople = { newPeople: NewPerson[]; imageCopies: ImageCopy[] };

/** Gives each draft an id and image paths. One image is decoded at a time, to bound memory. */
export async function preparePeople(
  deckId: string,
  drafts: PersonDraft[],
  services: Services,
): Promise<PreparedPeople> {
  const prepared: PreparedPeople = { newPeople: [], imageCopies: [] };
  for (const { photo, ...fields } of drafts) {
    const { images, imageCopies } = await prepareImages(deckId, photo, services);
    prepared.newPeople.push({ id: services.system.createId(), ...fields, ...images });
    prepared.imageCopies.push(...imageCopies);
  }
  return prepared;
}
