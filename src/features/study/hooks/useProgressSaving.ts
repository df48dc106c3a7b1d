import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { DeckRecord } from '@/domain/entities/deck';
import { DECK_LISTING_KEY } from '@/features/storage/hooks/useDeckListing';
import { useServices } from '@/hooks/useServices';

import { useStudyNotices } from './useStudyNotices';
import { saveStudyProgress } from '../services/saveStudyProgress';

/** Lets the next card be drawn first: serializing a large deck takes a good part of a frame. */
const SAVE_DELAY_MS = 50;

/** Saves each change of `sessionRecord`. The next change and unmounting start a delayed save at once. */
export function useProgressSaving(sessionRecord: DeckRecord, openedRecord: DeckRecord): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const savedRecordRef = useRef(openedRecord);

  useEffect(() => {
    const saveOnce = (): void => {
      if (sessionRecord === savedRecordRef.current) return;
      savedRecordRef.current = sessionRecord;
      saveStudyProgress(sessionRecord, services).then(
        () => useStudyNotices.setState({ unsavedRecord: null }),
        () => useStudyNotices.setState({ unsavedRecord: sessionRecord }),
      );
      // The listing reloads when another screen has the focus, not after every card.
      const refetchType = navigation.isFocused() ? 'none' : 'active';
      void queryClient.invalidateQueries({ queryKey: DECK_LISTING_KEY, refetchType });
    };
    const timer = setTimeout(saveOnce, SAVE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      saveOnce();
    };
  }, [sessionRecord, services, queryClient, navigation]);
}
