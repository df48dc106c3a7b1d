import type { SystemServices } from '@/domain/services/SystemServices';

function doNothing(): void {}

/** A hidden tab keeps running, so the preview counts as always in the foreground. */
export const browserSystem: SystemServices = {
  playHaptic: doNothing,
  openAppSettings: async () => console.info('On a phone, this opens the system settings.'),
  // An import releases the lock as its last step, so benchmarks time Review from this mark.
  acquireWakeLock: () => () => void performance.mark('import-end'),
  getBackgroundCount: () => 0,
  waitUntilForeground: () => Promise.resolve(),
  getCurrentTime: () => new Date(),
  createId: () => crypto.randomUUID(),
  getRandomNumber: () => Math.random(),
};
