import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RoundButton } from '@/components/common/RoundButton';
import { getDeckHref } from '@/constants/hrefs';
import { getMastery } from '@/domain/decks/progress';
import type { DeckRecord } from '@/domain/entities/deck';
import { Thumbnail } from '@/features/people/components/Thumbnail';
import { useServices } from '@/hooks/useServices';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { formatLastStudied } from '../formatLastStudied';
import { MasteryBar } from './MasteryBar';

const PREVIEW_PERSON_COUNT = 3;

type DeckTileProps = { record: DeckRecord; onOpenMenu: (deckId: string) => void };

export function DeckTile({ record: { deck, people }, onOpenMenu }: DeckTileProps): ReactElement {
  const { system } = useServices();
  const isLargeText = useIsLargeText();
  const mastery = getMastery(people);
  const counts = strings.decks.formatCounts(people.length, mastery.inPlayCount);
  const lastStudied = formatLastStudied(deck.lastStudiedAt, system.getCurrentTime());

  return (
    <View className="mb-3">
      <Pressable
        role="button"
        aria-label={`${deck.name}, ${counts}, ${lastStudied}`}
        onPress={() => router.navigate(getDeckHref(deck.id))}
        onLongPress={() => onOpenMenu(deck.id)}
        className="gap-3 rounded-card border border-outline bg-cardBackground p-4 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="heading">{deck.name}</AppText>
            <AppText variant="detail" color="foregroundMuted">
              {counts}
            </AppText>
          </View>
          {!isLargeText && (
            <View className="flex-row pl-3">
              {people.slice(0, PREVIEW_PERSON_COUNT).map((person) => (
                <View key={person.id} className="-ml-3 rounded-full bg-cardBackground p-0.5">
                  <Thumbnail person={person} className="w-9 rounded-full" />
                </View>
              ))}
            </View>
          )}
        </View>
        <MasteryBar mastery={mastery} />
        <AppText variant="detail" color="foregroundMuted" className="pr-10">
          {lastStudied}
        </AppText>
      </Pressable>
      {/* A sibling of the card, because screen readers do not reach a button inside a button. */}
      <View className="absolute bottom-1 right-1">
        <RoundButton
          isBare
          icon="menu"
          label={strings.decks.formatActionsLabel(deck.name)}
          onPress={() => onOpenMenu(deck.id)}
        />
      </View>
    </View>
  );
}
