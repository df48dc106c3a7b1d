import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  type DerivedValue,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '@/domain/entities/geometry';
import { useEntryProgress } from '@/hooks/useEntryProgress';

const ENTRY_DURATION_MS = 160;
const FLIP_DURATION_MS = 250;
const EXIT_DURATION_MS = 140;

/** A drag counts from this distance, or from a shorter one if it ends in a flick. */
const ANSWER_DISTANCE = 96;
const FLICK_DISTANCE = 32;
const FLICK_VELOCITY = 700;
const DEGREES_PER_POINT = 0.05;

type CardMotion = {
  swipeGesture: PanGesture;
  swipeProgress: DerivedValue<number>;
  cardStyle: AnimatedStyle<ViewStyle>;
  captionStyle: AnimatedStyle<ViewStyle>;
};

/** The entry, flip and swipe of one card. Under Reduce Motion, each of them is a fade. */
export function useCardMotion(
  isRevealed: boolean,
  onAnswer: (isCorrect: boolean) => void,
): CardMotion {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const entryProgress = useEntryProgress(ENTRY_DURATION_MS);
  const flipProgress = useEntryProgress(FLIP_DURATION_MS, isRevealed);
  const offsetX = useSharedValue(0);
  const isLeaving = useSharedValue(false);
  const swipeProgress = useDerivedValue(() => clampNumber(offsetX.get() / ANSWER_DISTANCE, -1, 1));

  const swipeGesture = Gesture.Pan()
    .withTestId('study-swipe')
    .enabled(isRevealed)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => {
      if (!isLeaving.get()) offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isLeaving.get()) return;
      const direction = Math.sign(translationX);
      const minDistance = velocityX * direction > FLICK_VELOCITY ? FLICK_DISTANCE : ANSWER_DISTANCE;
      if (!isCompleted || Math.abs(translationX) < minDistance) {
        offsetX.set(withSpring(0));
        return;
      }
      isLeaving.set(true);
      const exitTiming = { duration: EXIT_DURATION_MS, reduceMotion: ReduceMotion.Never };
      offsetX.set(
        withTiming(direction * width, exitTiming, () => scheduleOnRN(onAnswer, direction > 0)),
      );
    });

  const cardStyle = useAnimatedStyle(() => {
    const offset = offsetX.get();
    if (isMotionReduced) return { opacity: entryProgress.get() * (1 - Math.abs(offset) / width) };
    // The card turns edge-on, then comes back from the other side, so its content is never mirrored.
    const flip = flipProgress.get();
    const flipDegrees = 180 * (flip < 0.5 ? flip : flip - 1);
    return {
      opacity: entryProgress.get(),
      transform: [
        { perspective: 1200 },
        { translateX: offset },
        { rotateZ: `${offset * DEGREES_PER_POINT}deg` },
        { rotateY: `${flipDegrees}deg` },
        { scale: 0.96 + 0.04 * entryProgress.get() },
      ],
    };
  });

  const captionStyle = useAnimatedStyle(() => {
    if (!isRevealed) return { opacity: 1 };
    return { opacity: isMotionReduced ? flipProgress.get() : Math.round(flipProgress.get()) };
  });

  return { swipeGesture, swipeProgress, cardStyle, captionStyle };
}
