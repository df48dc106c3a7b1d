import type { Settings } from '../entities/settings';

export interface SettingsStore {
  /** Returns the defaults if no readable settings are stored. */
  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}
