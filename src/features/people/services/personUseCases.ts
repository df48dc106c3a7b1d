import { appendPeople, patchPerson } from '@/domain/decks/records';
import type { Person } from '@/domain/entities/person';
import type { PhotoDraft } from '@/domain/entities/photoDraft';
import { prioritizeIntroduction } from '@/domain/schedulers/introductions';
import type { Services } from '@/domain/services/Services';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';

import { prepareImages } from './prepareImages';
import { preparePeople } from './preparePeople';

type PersonKey = { deckId: string; personId: string };

type AddPersonInput = Pick<Person, 'deckId' | 'name' | 'note'> & { photo: PhotoDraft };

type EditPersonInput = PersonKey &
  Pick<Person, 'name' | 'note' | 'excluded'> & {
    /** The cropped or replaced photo, or null if it is unchanged. */
    photo: PhotoDraft | null;
  };

export async function addPerson(
  { deckId, ...fields }: AddPersonInput,
  services: Services,
): Promise<void> {
  const draft = { ...fields, importedName: null };
  const { newPeople, imageCopies } = await preparePeople(deckId, [draft], services);
  await services.deckStore.modifyDeck(deckId, (record) => appendPeople(record, newPeople), {
    imageCopies,
  });
}

/** Progress is kept, also when the photo is replaced. */
export async function editPerson(
  { deckId, personId, photo, ...fields }: EditPersonInput,
  services: Services,
): Promise<void> {
  const prepared = photo && (await prepareImages(deckId, photo, services));
  await services.deckStore.modifyDeck(
    deckId,
    (record) => patchPerson(record, personId, () => ({ ...fields, ...prepared?.images })),
    { imageCopies: prepared?.imageCopies },
  );
}

export async function deletePerson(
  { deckId, personId }: PersonKey,
  services: Services,
): Promise<void> {
  await services.deckStore.modifyDeck(deckId, ({ deck, people }) => ({
    deck,
    people: people.filter((person) => person.id !== personId),
  }));
  await clearTemporaryFiles(services);
}

export function prioritizePerson(
  { deckId, personId }: PersonKey,
  { deckStore }: Services,
): Promise<void> {
  return deckStore.modifyDeck(deckId, (record) => prioritizeIntroduction(record, personId));
}
