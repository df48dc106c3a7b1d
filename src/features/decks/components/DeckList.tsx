import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { TabTitle } from '@/components/common/TabTitle';
import { findLastStudied } from '@/domain/decks/records';
import type { DeckListing } from '@/domain/repositories/DeckStore';
import { strings } from '@/strings';
import { SCREEN_PADDING } from '@/theme/tokens';

import { DamagedDeckCard } from './DamagedDeckCard';
import { DeckMenuSheet } from './DeckMenuSheet';
import { DeckTile } from './DeckTile';
import { KeepGoingCard } from './KeepGoingCard';

type DeckListProps = {
  listing: DeckListing;
  /** Shown after the last deck. */
  children: ReactNode;
};

export function DeckList({ listing, children }: DeckListProps): ReactElement {
  const [menuDeckId, setMenuDeckId] = useState<string | null>(null);
  const newestFirstRecords = useMemo(
    () =>
      [...listing.records].sort(
        (left, right) => Date.parse(right.deck.createdAt) - Date.parse(left.deck.createdAt),
      ),
    [listing.records],
  );
  const lastStudiedRecord = findLastStudied(listing.records);
  const menuRecord = listing.records.find(({ deck }) => deck.id === menuDeckId);

  return (
    <>
      <FlashList
        data={newestFirstRecords}
        keyExtractor={({ deck }) => deck.id}
        renderItem={({ item }) => <DeckTile record={item} onOpenMenu={setMenuDeckId} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <TabTitle title={strings.decks.title} />
            {lastStudiedRecord && <KeepGoingCard record={lastStudiedRecord} />}
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 pb-3">
            {listing.damagedDecks.map((damagedDeck) => (
              <DamagedDeckCard key={damagedDeck.deckId} damagedDeck={damagedDeck} />
            ))}
            {children}
          </View>
        }
      />
      {menuRecord && <DeckMenuSheet record={menuRecord} onClose={() => setMenuDeckId(null)} />}
    </>
  );
}
