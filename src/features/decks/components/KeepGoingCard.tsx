import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { getStudyHref } from '@/constants/hrefs';
import { getMastery, isInPlay } from '@/domain/decks/progress';
import type { DeckRecord } from '@/domain/entities/deck';
import { Thumbnail } from '@/features/people/components/Thumbnail';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

export function KeepGoingCard({ record: { deck, people } }: { record: DeckRecord }): ReactElement {
  const isLargeText = useIsLargeText();
  const { knownCount, includedCount } = getMastery(people);
  const detail = strings.decks.formatKeepGoing(deck.name, knownCount, includedCount);
  const person = people.find(isInPlay);
  return (
    <Pressable
      role="button"
      aria-label={`${strings.decks.keepGoing}, ${detail}`}
      onPress={() => router.navigate(getStudyHref(deck.id))}
      className="flex-row items-center gap-3 rounded-card bg-accent p-4 active:opacity-80"
    >
      {person && !isLargeText && <Thumbnail person={person} className="w-14 rounded-button" />}
      <View className="flex-1">
        <AppText variant="heading" color="onAccent">
          {strings.decks.keepGoing}
        </AppText>
        <AppText variant="label" color="onAccent">
          {detail}
        </AppText>
      </View>
      <AppIcon icon="disclosure" color="onAccent" size={24} />
    </Pressable>
  );
}
