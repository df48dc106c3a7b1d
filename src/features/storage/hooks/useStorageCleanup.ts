import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { useDeckListing } from './useDeckListing';

/** Runs the launch's cleanup after the decks have loaded, so that it does not delay them. */
export function useStorageCleanup(): void {
  const { deckStore } = useServices();
  const { isSuccess } = useDeckListing();
  useEffect(() => {
    if (isSuccess) void deckStore.cleanUpStorage();
  }, [deckStore, isSuccess]);
}
