import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { strings } from '@/strings';

type SwipeStampProps = {
  isCorrect: boolean;
  /** From -1 (far enough left to count) to 1 (far enough right). */
  swipeProgress: DerivedValue<number>;
};

/** The outline and label that fade in while the card is dragged toward an answer. */
export function SwipeStamp({ isCorrect, swipeProgress }: SwipeStampProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(swipeProgress.get() * (isCorrect ? 1 : -1), 0),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, fadeStyle]}>
      <View
        className={`flex-1 rounded-sheet border-2 p-5 ${isCorrect ? 'items-start border-statusSuccessFill' : 'items-end border-statusError'}`}
      >
        <View
          className={`min-h-11 flex-row items-center gap-2 rounded-full px-4 ${isCorrect ? 'bg-statusSuccess' : 'bg-statusError'}`}
        >
          <AppIcon icon={isCorrect ? 'confirm' : 'close'} color="onAccent" />
          <AppText variant="heading" color="onAccent">
            {isCorrect ? strings.study.knewIt : strings.study.blanked}
          </AppText>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
