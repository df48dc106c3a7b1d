import type { HapticKind, SystemServices } from '@/domain/services/SystemServices';

export const INITIAL_TIME = '2026-09-14T09:00:00.000Z';

/** Returns a linear congruential generator of numbers in [0, 1). */
export function createSeededRandom(seed: number) {
  // The multiplication spreads consecutive seeds, whose first numbers would be almost equal.
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Ids are `id-1`, `id-2` and so on. The clock moves only through `setCurrentTime`. */
export function createFakeSystem(randomSeed = 1) {
  const playedHaptics: HapticKind[] = [];
  const wakeLocks = new Set<symbol>();
  let currentTime = INITIAL_TIME;
  let idCount = 0;
  let appSettingsOpenCount = 0;
  let backgroundCount = 0;
  let foregroundPromise = Promise.resolve();
  let resolveForeground: (() => void) | undefined;

  const system: SystemServices = {
    playHaptic: (kind) => void playedHaptics.push(kind),
    async openAppSettings() {
      appSettingsOpenCount += 1;
    },
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },
    getBackgroundCount: () => backgroundCount,
    waitUntilForeground: () => foregroundPromise,
    getCurrentTime: () => new Date(currentTime),
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
    getRandomNumber: createSeededRandom(randomSeed),
  };

  return {
    ...system,
    playedHaptics,
    getAppSettingsOpenCount: () => appSettingsOpenCount,
    getWakeLockCount: () => wakeLocks.size,
    setCurrentTime(isoTime: string) {
      currentTime = isoTime;
    },
    moveToBackground() {
      backgroundCount += 1;
      foregroundPromise = new Promise((resolve) => {
        resolveForeground = resolve;
      });
    },
    moveToForeground: () => resolveForeground?.(),
  };
}
