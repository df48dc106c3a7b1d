import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/entities/settings';
import type { SettingsStore } from '@/domain/repositories/SettingsStore';
import type { RecordStorage } from '@/domain/services/DeviceStorage';

import { commitRecord } from './commitRecord';
import type { StorageQueue } from './createStorageQueue';
import { SCHEMA_VERSION, SETTINGS_KEY } from './storageLayout';

export function createSettingsStore(storage: RecordStorage, queue: StorageQueue): SettingsStore {
  async function readSettings(): Promise<Settings> {
    const json = await storage.readRecord(SETTINGS_KEY);
    return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
  }

  function writeSettings(settings: Settings): Promise<void> {
    const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...settings });
    return commitRecord(storage, SETTINGS_KEY, json);
  }

  return {
    getSettings: () => queue.runRead(readSettings, DEFAULT_SETTINGS).catch(() => DEFAULT_SETTINGS),
    saveSettings: (settings) => queue.runWrite(() => writeSettings(settings)),
  };
}
