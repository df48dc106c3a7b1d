import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TabTitle } from '@/components/common/TabTitle';
import { strings } from '@/strings';
import { CARD_SHADOW, RADII } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { SAMPLE_PEOPLE } from '../samplePeople';

/** The three cards from left to right. The middle one lies on top. */
const CARD_STYLES = [
  { transform: [{ translateX: 14 }, { translateY: 18 }, { rotate: '-9deg' }] },
  { zIndex: 1 },
  { transform: [{ translateX: -14 }, { translateY: 18 }, { rotate: '9deg' }] },
];

/** The Decks screen before the first deck. `children` are the ways to get one. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4">
      <TabTitle title={strings.decks.title} />
      <View className="grow items-center justify-center gap-2 py-4">
        {!isLargeText && <ExampleCards />}
        <AppText role="heading" variant={isLargeText ? 'heading' : 'title'} className="text-center">
          {strings.decks.welcomeTitle}
        </AppText>
        <AppText
          variant={isLargeText ? 'detail' : 'body'}
          color="foregroundMuted"
          className="max-w-[320px] text-center"
        >
          {strings.decks.welcomeMessage}
        </AppText>
      </View>
      <View className="gap-3 pb-1">{children}</View>
    </ScrollView>
  );
}

function ExampleCards(): ReactElement {
  return (
    <View aria-hidden className="mb-10 w-full max-w-[360px] flex-row">
      {SAMPLE_PEOPLE.slice(0, CARD_STYLES.length).map(({ name, imageModule }, index) => (
        <View
          key={name}
          className="flex-1 rounded-card border border-outline bg-elevatedBackground p-1.5"
          style={[CARD_SHADOW, CARD_STYLES[index]]}
        >
          <Image source={imageModule} alt="" cachePolicy="memory" style={styles.portrait} />
          <AppText variant="bodyStrong" className="pb-0.5 pt-1.5 text-center">
            {name.split(' ')[0]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { width: '100%', aspectRatio: 1, borderRadius: RADII.field },
});
