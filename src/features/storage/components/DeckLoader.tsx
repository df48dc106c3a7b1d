import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { Spinner } from '@/components/common/Spinner';
import { StatusMessage } from '@/components/common/StatusMessage';
import { TopBar } from '@/components/common/TopBar';
import type { DeckRecord } from '@/domain/entities/deck';
import { strings } from '@/strings';

import { LoadFailure } from './LoadFailure';
import { useDeckListing } from '../hooks/useDeckListing';

type DeckLoaderProps = { deckId: string; children: (record: DeckRecord) => ReactElement };

/** Renders a deck's screen, or the state that explains why the deck is not available. */
export function DeckLoader({ deckId, children }: DeckLoaderProps): ReactElement {
  const { data: listing, isStale, isError, refetch } = useDeckListing();
  // A screen never opens on an outdated listing: it would miss a new deck, or save old values.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && !isStale) setHasLoaded(true);

  const record = listing?.records.find(({ deck }) => deck.id === deckId);
  if (record && hasLoaded) return children(record);

  const renderStatus = (): ReactElement => {
    if (isError) return <LoadFailure onRetry={refetch} />;
    if (!listing || !hasLoaded) return <Spinner />;
    const damagedDeck = listing.damagedDecks.find((deck) => deck.deckId === deckId);
    const text = damagedDeck ? strings.decks.damaged[damagedDeck.cause] : strings.deck.missing;
    return (
      <StatusMessage icon="decks" {...text}>
        <ActionButton label={strings.common.goToDecks} onPress={() => router.dismissTo('/')} />
      </StatusMessage>
    );
  };
  return (
    <ScreenFrame>
      <TopBar />
      {renderStatus()}
    </ScreenFrame>
  );
}
