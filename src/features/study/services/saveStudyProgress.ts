import { copyProgress } from '@/domain/decks/progress';
import type { DeckRecord } from '@/domain/entities/deck';
import type { Services } from '@/domain/services/Services';

/** Writes all of the session's progress, so a successful save also covers earlier failed ones. */
export function saveStudyProgress(
  sessionRecord: DeckRecord,
  { deckStore }: Services,
): Promise<void> {
  return deckStore.modifyDeck(sessionRecord.deck.id, (latestRecord) =>
    copyProgress(sessionRecord, latestRecord),
  );
}
