import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/theme/ThemeScope';

/** On iOS 26 a swipe anywhere goes back by default, which would take over these screens' drags. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootStack(): ReactElement {
  const palette = usePalette();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = useMemo(() => {
    const colors = {
      ...DefaultTheme.colors,
      primary: palette.accent,
      background: palette.screenBackground,
      card: palette.screenBackground,
      text: palette.foreground,
      border: palette.outline,
    };
    return { ...DefaultTheme, colors };
  }, [palette]);

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="crop" options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="decks/[deckId]/study" options={EDGE_SWIPE_ONLY} />
      </Stack>
    </ThemeProvider>
  );
}
