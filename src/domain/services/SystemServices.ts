export type HapticKind = 'correct' | 'missed' | 'selection';

export interface SystemServices {
  /** Never throws: feedback is optional. */
  playHaptic(kind: HapticKind): void;
  openAppSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Returns how many times the app has moved to the background since launch. */
  getBackgroundCount(): number;
  /** Resolves at once if the app is in the foreground. */
  waitUntilForeground(): Promise<void>;
  getCurrentTime(): Date;
  createId(): string;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
}
