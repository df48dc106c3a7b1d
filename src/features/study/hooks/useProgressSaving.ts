import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { DeckRecord } from '@/domain/entities/deck';
import { DECK_LISTING_KEY } from '@/features/storage/hooks/useDeckListing';
import { useServices } from '@/hooks/useServices';

import { useStudyNotices } from './useStudyNotices';
import { saveStudyProgress } from '../services/saveStudyProgress';

/** Saves each change of `sessionRecord`. The next card does not wait for it. */
export function useProgressSaving(sessionRecord: DeckRecord, openedRecord: DeckRecord): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const savedRecordRef = useRef(openedRecord);

  useEffect(() => {
    if (sessionRecord === savedRecordRef.current) return;
    savedRecordRef.current = sessionRecord;
    saveStudyProgress(sessionRecord, services).then(
      () => useStudyNotices.setState({ unsavedRecord: null }),
      () => useStudyNotices.setState({ unsavedRecord: sessionRecord }),
    );
    // The listing reloads when the next screen takes the focus, not after every card.
    void queryClient.invalidateQueries({ queryKey: DECK_LISTING_KEY, refetchType: 'none' });
  }, [sessionRecord, services, queryClient]);
}
