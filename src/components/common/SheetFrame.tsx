import { Portal } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useEntryProgress } from '@/hooks/useEntryProgress';
import { strings } from '@/strings';

import { useRegisterSheet } from './SheetHost';

const ENTRY_DURATION_MS = 200;
const ENTRY_DISTANCE = 120;
const DISMISS_DISTANCE = 80;

type SheetFrameProps = { onClose: () => void; children: ReactNode };

/** The scrim and panel of a bottom sheet. It is open while it is mounted. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactElement {
  useRegisterSheet();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const portalName = useId();
  return (
    <Portal name={portalName}>
      <SheetPanel key={portalName} onClose={onClose}>
        {children}
      </SheetPanel>
    </Portal>
  );
}

function SheetPanel({ onClose, children }: SheetFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const entryDistance = useReducedMotion() ? 0 : ENTRY_DISTANCE;
  const entryProgress = useEntryProgress(ENTRY_DURATION_MS);
  const dragDistance = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * entryDistance + dragDistance.get() }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={strings.common.dismissSheet}
        onPress={onClose}
        className="absolute inset-0 bg-scrim/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, { paddingTop: top + 16 }]}
      >
        <Animated.View style={[styles.panel, slideStyle]}>
          <View
            role="dialog"
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet bg-elevatedBackground"
            style={{ paddingBottom: bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="items-center pb-4 pt-2.5">
                <View className="h-1 w-10 rounded-full bg-outline" />
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
});
