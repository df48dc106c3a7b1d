import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { getDeckHref } from '@/constants/hrefs';
import { MAX_PEOPLE_PER_DECK } from '@/constants/limits';
import type { DeckRecord } from '@/domain/entities/deck';
import { getEntryName, isIncludedWithoutName, isSaved } from '@/domain/review/reviewEntry';
import { saveImportAsDeck, saveImportIntoDeck } from '@/features/import/services/saveImport';
import type { PersonDraft } from '@/features/people/services/preparePeople';
import { useSaveProgress } from '@/features/storage/hooks/useSaveProgress';
import { useWriteAction, type WriteAction } from '@/features/storage/hooks/useWriteAction';
import { useServices } from '@/hooks/useServices';
import { collapseWhitespace } from '@/utils/text';

import type { ReviewStore } from '../createReviewStore';

/** `count` is the number of people over the limit, or of included faces without a name. */
type SaveWarning = { kind: 'over_limit' | 'nameless'; count: number; deckName: string };

export type ReviewSave = {
  /** Saves, unless there is a warning to show first. */
  requestSave: (deckName: string) => void;
  action: WriteAction<string>;
  percent: number;
  warning: SaveWarning | null;
  dismissWarning: () => void;
};

/** Saves the reviewed people as a new deck, or into `target`, and then opens that deck. */
export function useReviewSave(
  store: ReviewStore,
  sourceFileName: string,
  target: DeckRecord | null,
): ReviewSave {
  const { system } = useServices();
  const [deckId] = useState(() => target?.deck.id ?? system.createId());
  const [warning, setWarning] = useState<SaveWarning | null>(null);
  const { percent, onProgress } = useSaveProgress();

  const action = useWriteAction((deckName: string, services) => {
    const input = { deckId, sourceFileName, drafts: getDrafts(store), onProgress };
    return target
      ? saveImportIntoDeck({ ...input, excludedIds: getExcludedIds(store) }, services)
      : saveImportAsDeck({ ...input, deckName }, services);
  });

  const isUpdate = target !== null;
  useEffect(() => {
    if (!action.isDone) return;
    if (isUpdate) router.back();
    else router.replace(getDeckHref(deckId));
  }, [action.isDone, isUpdate, deckId]);

  const requestSave = (deckName: string): void => {
    Keyboard.dismiss();
    const previousAmbiguousCount = countAmbiguousEntries(store);
    store.getState().refreshMatches();
    // The name that was still being typed has turned out to be a repeat, which the user must see.
    if (countAmbiguousEntries(store) > previousAmbiguousCount) {
      return store.getState().selectFilter('toCheck');
    }

    const { entries } = store.getState();
    const personCount = (target?.people.length ?? 0) + entries.filter(isSaved).length;
    const namelessCount = entries.filter(isIncludedWithoutName).length;
    if (personCount > MAX_PEOPLE_PER_DECK) {
      setWarning({ kind: 'over_limit', count: personCount - MAX_PEOPLE_PER_DECK, deckName });
    } else if (namelessCount > 0) {
      setWarning({ kind: 'nameless', count: namelessCount, deckName });
    } else {
      action.run(deckName);
    }
  };

  return { requestSave, action, percent, warning, dismissWarning: () => setWarning(null) };
}

function countAmbiguousEntries(store: ReviewStore): number {
  return store.getState().entries.filter((entry) => entry.matchStatus === 'ambiguous').length;
}

function getDrafts(store: ReviewStore): PersonDraft[] {
  const { entries, showsPrintedNames } = store.getState();
  return entries.filter(isSaved).map((entry) => ({
    name: collapseWhitespace(getEntryName(entry, showsPrintedNames)),
    importedName: entry.spokenName || null,
    note: '',
    photo: entry.photo,
  }));
}

/** A corrected name can list a person again after the user chose to exclude them. */
function getExcludedIds(store: ReviewStore): string[] {
  const { unlistedPeople, excludedIds } = store.getState();
  return unlistedPeople.map((person) => person.id).filter((id) => excludedIds.includes(id));
}
