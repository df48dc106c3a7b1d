import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * Animates from 0 to 1 once `isStarted` is true. It also runs under Reduce Motion, where callers
 * use it for a fade only.
 */
export function useEntryProgress(durationMs: number, isStarted = true): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isStarted) return;
    const easing = Easing.out(Easing.quad);
    progress.set(withTiming(1, { duration: durationMs, easing, reduceMotion: ReduceMotion.Never }));
  }, [durationMs, isStarted, progress]);
  return progress;
}
