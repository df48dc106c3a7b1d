import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { DeckListing } from '@/domain/repositories/DeckStore';
import { useServices } from '@/hooks/useServices';

export const DECK_LISTING_KEY = ['deckListing'];

/** A screen that is covered by another does not render again until it has the focus. */
export function useDeckListing(): UseQueryResult<DeckListing> {
  const { deckStore } = useServices();
  return useQuery({
    queryKey: DECK_LISTING_KEY,
    queryFn: () => deckStore.listDecks(),
    subscribed: useIsFocused(),
  });
}
