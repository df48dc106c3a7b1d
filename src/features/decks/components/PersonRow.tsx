import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { getPersonHref } from '@/constants/hrefs';
import { isInPlay, isKnown } from '@/domain/decks/progress';
import { MAX_BOX, type Person } from '@/domain/entities/person';
import { Thumbnail } from '@/features/people/components/Thumbnail';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

type PersonRowProps = { person: Person; isNext: boolean };

export const PersonRow = memo(function PersonRow({ person, isNext }: PersonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const status = getStatusText(person);
  const level = isInPlay(person) && strings.deck.formatLevel(person.box, MAX_BOX);
  const indicator = (
    <>
      {isInPlay(person) && <BoxIndicator person={person} />}
      {isNext && <Pill tone="accent" label={strings.deck.upNext} />}
    </>
  );

  return (
    <Pressable
      role="button"
      aria-label={[person.name, status, level, isNext && strings.deck.upNext]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(getPersonHref(person.deckId, person.id))}
      className="flex-row items-center gap-3 border-b border-outline py-2 active:opacity-60"
    >
      <Thumbnail
        person={person}
        className={`w-[52px] rounded-button ${person.excluded ? 'opacity-40' : ''}`}
      />
      <View className="flex-1 items-start">
        <AppText variant="bodyStrong" className="max-w-full">
          {person.name}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {status}
        </AppText>
        {isLargeText && indicator}
      </View>
      {!isLargeText && indicator}
      {!isLargeText && <AppIcon icon="disclosure" color="foregroundMuted" />}
    </Pressable>
  );
});

function getStatusText(person: Person): string {
  if (person.excluded) return strings.deck.excluded;
  return isInPlay(person) ? strings.deck.inPlay : strings.deck.notIntroduced;
}

function BoxIndicator({ person }: { person: Person }): ReactElement {
  const filledClass = isKnown(person) ? 'bg-statusSuccessFill' : 'bg-accent';
  return (
    <View className="flex-row gap-[3px] py-1">
      {Array.from({ length: MAX_BOX }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 w-[11px] rounded-full ${index < person.box ? filledClass : 'bg-outline'}`}
        />
      ))}
    </View>
  );
}
