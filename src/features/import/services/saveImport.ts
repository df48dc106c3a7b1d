import { appendPeople, createEmptyRecord } from '@/domain/decks/records';
import type { DeckRecord } from '@/domain/entities/deck';
import type { Services } from '@/domain/services/Services';
import { type PersonDraft, preparePeople } from '@/features/people/services/preparePeople';

type ImportSave = {
  deckId: string;
  sourceFileName: string;
  drafts: PersonDraft[];
  onProgress?: (fraction: number) => void;
};

export async function saveImportAsDeck(
  { deckId, deckName, sourceFileName, drafts, onProgress }: ImportSave & { deckName: string },
  services: Services,
): Promise<void> {
  const { newPeople, imageCopies } = await preparePeople(deckId, drafts, services);
  const emptyRecord = createEmptyRecord(
    { id: deckId, name: deckName, sourceFileName },
    services.system.getCurrentTime(),
  );
  await services.deckStore.insertDeck(appendPeople(emptyRecord, newPeople), {
    imageCopies,
    onProgress,
  });
}

/** Update from PDF: adds `drafts` and excludes `excludedIds`. Everyone else is unchanged. */
export async function saveImportIntoDeck(
  {
    deckId,
    excludedIds,
    sourceFileName,
    drafts,
    onProgress,
  }: ImportSave & { excludedIds: string[] },
  services: Services,
): Promise<void> {
  const { newPeople, imageCopies } = await preparePeople(deckId, drafts, services);
  const applyImport = ({ deck, people }: DeckRecord): DeckRecord => {
    const updatedPeople = people.map((person) =>
      excludedIds.includes(person.id) ? { ...person, excluded: true } : person,
    );
    return appendPeople({ deck: { ...deck, sourceFileName }, people: updatedPeople }, newPeople);
  };
  await services.deckStore.modifyDeck(deckId, applyImport, { imageCopies, onProgress });
}
