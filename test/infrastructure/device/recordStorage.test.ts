import { Platform } from 'react-native';

import { recordStorage } from '@/infrastructure/device/recordStorage';

const mockValues = new Map<string, string>();
let mockIsDiskFull = false;

/** After a failed disk write, the library keeps the change in memory on iOS and not on Android. */
async function mockCommitChange(applyChange: () => void) {
  if (!mockIsDiskFull || Platform.OS === 'ios') applyChange();
  if (mockIsDiskFull) throw new Error('Disk is full');
}

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => [...mockValues.keys()],
  getItem: async (key) => mockValues.get(key) ?? null,
  setItem: (key, value) => mockCommitChange(() => mockValues.set(key, value)),
  removeItem: (key) => mockCommitChange(() => mockValues.delete(key)),
}));

beforeEach(async () => {
  mockValues.clear();
  mockIsDiskFull = false;
  await recordStorage.writeRecord('deck:a', 'old');
});

it('reads the last written value', async () => {
  await recordStorage.writeRecord('deck:a', 'new');

  expect(await recordStorage.readRecord('deck:a')).toBe('new');
});

it('reads null for a missing key', async () => {
  expect(await recordStorage.readRecord('deck:b')).toBeNull();
});

it('deletes only the given key', async () => {
  await recordStorage.writeRecord('settings', '{}');

  await recordStorage.deleteRecord('deck:a');

  expect(await recordStorage.listRecordKeys()).toEqual(['settings']);
});

describe('when the disk is full', () => {
  beforeEach(() => {
    mockIsDiskFull = true;
  });

  it('keeps the previous value after a failed write', async () => {
    await expect(recordStorage.writeRecord('deck:a', 'new')).rejects.toThrow('Disk is full');

    expect(await recordStorage.readRecord('deck:a')).toBe('old');
  });

  it('adds no key after a failed first write', async () => {
    await expect(recordStorage.writeRecord('deck:b', 'new')).rejects.toThrow('Disk is full');

    expect(await recordStorage.listRecordKeys()).toEqual(['deck:a']);
  });

  it('keeps the value after a failed deletion', async () => {
    await expect(recordStorage.deleteRecord('deck:a')).rejects.toThrow('Disk is full');

    expect(await recordStorage.readRecord('deck:a')).toBe('old');
  });
});
