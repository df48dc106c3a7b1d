import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost } from '@/components/common/SheetHost';
import { ImportFailureSheet } from '@/features/import/components/ImportFailureSheet';
import { StudyNoticeSheet } from '@/features/study/components/StudyNoticeSheet';
import { ThemeScope } from '@/theme/ThemeScope';
import { useAppFonts } from '@/theme/useAppFonts';

import { RootStack } from './RootStack';
import { useStartup } from '../hooks/useStartup';

/** The app's text is English, and a right-to-left layout would mirror every crop's offsets. */
const ROOT_STYLE = { flex: 1, direction: 'ltr' } as const;

void SplashScreen.preventAutoHideAsync();

/** The data is local and changes only through the app, so connectivity and age never matter. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
        // The store already keeps the identity of unchanged records.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppLayout(): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const areFontsLoaded = useAppFonts();
  const isStarted = useStartup();
  const isReady = areFontsLoaded && isStarted;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <GestureHandlerRootView style={ROOT_STYLE}>
        <KeyboardProvider>
          <ThemeScope>
            <StatusBar style="auto" />
            <SheetHost>
              <RootStack />
              <ImportFailureSheet />
              <StudyNoticeSheet />
            </SheetHost>
          </ThemeScope>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  );
}
