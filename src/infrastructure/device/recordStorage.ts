import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { RecordStorage } from '@/domain/services/DeviceStorage';

// Android stores records in SQLite, which rolls a failed change back itself.
const changeRecord = Platform.OS === 'ios' ? storeValueOrRollBack : storeValue;

export const recordStorage: RecordStorage = {
  listRecordKeys: () => AsyncStorage.getAllKeys(),
  readRecord: (key) => AsyncStorage.getItem(key),
  writeRecord: (key, value) => changeRecord(key, value),
  deleteRecord: (key) => changeRecord(key, null),
};

/**
 * A null `value` deletes `key`. Never delete with `AsyncStorage.clear`: on iOS the library then
 * recreates its directory without the backup exclusion, until the next launch.
 */
function storeValue(key: string, value: string | null): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
}

/**
 * On iOS the library keeps a change in memory even if writing it to disk fails, so later reads
 * would return a value that the next launch does not have. For the same reason, storing the
 * previous value restores what reads return even if that call fails too.
 */
async function storeValueOrRollBack(key: string, value: string | null): Promise<void> {
  const previousValue = await AsyncStorage.getItem(key);
  try {
    await storeValue(key, value);
  } catch (error) {
    await storeValue(key, previousValue).catch(() => undefined);
    throw error;
  }
}
