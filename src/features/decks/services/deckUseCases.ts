import { clearProgress } from '@/domain/decks/progress';
import { createEmptyRecord } from '@/domain/decks/records';
import type { Services } from '@/domain/services/Services';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';

/** Returns the new deck's id. */
export async function addEmptyDeck(name: string, { deckStore, system }: Services): Promise<string> {
  const id = system.createId();
  await deckStore.insertDeck(createEmptyRecord({ id, name }, system.getCurrentTime()));
  return id;
}

export function renameDeck(
  { deckId, name }: { deckId: string; name: string },
  { deckStore }: Services,
): Promise<void> {
  return deckStore.modifyDeck(deckId, ({ deck, people }) => ({ deck: { ...deck, name }, people }));
}

export function resetProgress(deckId: string, { deckStore }: Services): Promise<void> {
  return deckStore.modifyDeck(deckId, clearProgress);
}

export async function deleteDeck(deckId: string, services: Services): Promise<void> {
  await services.deckStore.deleteDeck(deckId);
  await clearTemporaryFiles(services);
}
