import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AppState, type AppStateStatus } from 'react-native';

import type { SystemServices } from '@/domain/services/SystemServices';
import { createSystemServices } from '@/infrastructure/device/createSystemServices';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const stateListeners = new Set<(state: AppStateStatus) => void>();
const wakeLockTags = new Set<string | undefined>();
let system: SystemServices;

function changeAppState(...states: AppStateStatus[]) {
  for (const state of states) {
    AppState.currentState = state;
    stateListeners.forEach((listener) => listener(state));
  }
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  jest.resetAllMocks();
  stateListeners.clear();
  wakeLockTags.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    wakeLockTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    wakeLockTags.delete(tag);
  });
  jest.mocked(notificationAsync).mockResolvedValue();
  jest.mocked(selectionAsync).mockResolvedValue();
  system = createSystemServices();
});

describe('playHaptic', () => {
  it.each([
    ['correct', 'success'],
    ['missed', 'warning'],
  ] as const)('plays %s as a %s notification', (kind, expectedType) => {
    system.playHaptic(kind);

    expect(notificationAsync).toHaveBeenCalledWith(expectedType);
  });

  it('plays a selection', () => {
    system.playHaptic('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('handles the rejection of a device without haptics', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const attachHandler = jest.spyOn(rejection, 'catch');
    jest.mocked(selectionAsync).mockReturnValue(rejection);

    system.playHaptic('selection');

    expect(attachHandler).toHaveBeenCalledTimes(1);
  });
});

describe('acquireWakeLock', () => {
  it('holds the lock until it is released', () => {
    const releaseLock = system.acquireWakeLock();
    expect(wakeLockTags.size).toBe(1);

    releaseLock();

    expect(wakeLockTags.size).toBe(0);
  });

  it('keeps the screen on while another lock is held', () => {
    const releaseFirstLock = system.acquireWakeLock();
    system.acquireWakeLock();

    releaseFirstLock();

    expect(wakeLockTags.size).toBe(1);
  });
});

describe('getBackgroundCount', () => {
  it('counts each move to the background', () => {
    changeAppState('inactive', 'background', 'active', 'background');

    expect(system.getBackgroundCount()).toBe(2);
  });

  it('does not count an interruption such as the notification center', () => {
    changeAppState('inactive', 'active');

    expect(system.getBackgroundCount()).toBe(0);
  });
});

describe('waitUntilForeground', () => {
  it('resolves at once in the foreground', async () => {
    await expect(system.waitUntilForeground()).resolves.toBeUndefined();
  });

  it('resolves only when the app leaves the background', async () => {
    const onForeground = jest.fn();
    changeAppState('background');
    system.waitUntilForeground().then(onForeground);
    await flushPromises();
    expect(onForeground).not.toHaveBeenCalled();

    changeAppState('active');
    await flushPromises();

    expect(onForeground).toHaveBeenCalledTimes(1);
  });

  it('removes its listener', async () => {
    const initialListenerCount = stateListeners.size;
    changeAppState('background');
    const foreground = system.waitUntilForeground();

    changeAppState('active');
    await foreground;

    expect(stateListeners.size).toBe(initialListenerCount);
  });
});

it("opens the app's page in the system settings", async () => {
  await system.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('creates ids that are version 4 UUIDs', () => {
  expect(system.createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});
