import type { DeviceStorage } from '@/domain/services/DeviceStorage';
import type { Services } from '@/domain/services/Services';

import { createDeckStore } from './createDeckStore';
import { createSettingsStore } from './createSettingsStore';
import { createStorageQueue } from './createStorageQueue';

/** Call once per launch: the stores cache records, and assume that nothing else writes them. */
export function createStores(
  storage: DeviceStorage,
): Pick<Services, 'deckStore' | 'settingsStore'> {
  const queue = createStorageQueue(storage);
  return {
    deckStore: createDeckStore(storage, queue),
    settingsStore: createSettingsStore(storage, queue),
  };
}
