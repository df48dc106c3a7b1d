import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import type { HapticKind, SystemServices } from '@/domain/services/SystemServices';

import { createId } from './createId';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  missed: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

/** Observes the app's state for the life of the process, so call it once, at launch. */
export function createSystemServices(): SystemServices {
  let backgroundCount = 0;
  AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      backgroundCount += 1;
    }
  });

  return {
    playHaptic: (kind) => runOptionalEffect(HAPTIC_PLAYERS[kind]()),
    openAppSettings: () => openSettings(),
    acquireWakeLock,
    getBackgroundCount: () => backgroundCount,
    waitUntilForeground,
    getCurrentTime: () => new Date(),
    createId,
    getRandomNumber: () => Math.random(),
  };
}

function acquireWakeLock(): () => void {
  // With one tag per lock, the screen stays on until the last lock is released.
  const tag = createId();
  runOptionalEffect(activateKeepAwakeAsync(tag));
  return () => runOptionalEffect(deactivateKeepAwake(tag));
}

async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') {
    return;
  }
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Discards the failure of an effect that the app works without, such as a vibration. */
function runOptionalEffect(effect: Promise<void>): void {
  effect.catch(() => undefined);
}
