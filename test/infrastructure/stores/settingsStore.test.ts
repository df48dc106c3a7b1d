import { DEFAULT_SETTINGS } from '@/domain/entities/settings';
import { createFakeServices } from '@test/fakes/createFakeServices';

describe('the settings store', () => {
  it('returns the defaults on a fresh install', async () => {
    expect(await createFakeServices().settingsStore.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps saved settings across a restart', async () => {
    const services = createFakeServices();

    await services.settingsStore.saveSettings({ hapticsEnabled: false });

    expect(await services.restart().settingsStore.getSettings()).toEqual({ hapticsEnabled: false });
  });

  it.each(['{', '{"hapticsEnabled":"no"}'])('returns the defaults for %s', async (json) => {
    const { settingsStore, storage } = createFakeServices();
    storage.records.set('settings', json);

    expect(await settingsStore.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('returns the defaults if the read fails', async () => {
    const { settingsStore, storage } = createFakeServices();
    jest.spyOn(storage, 'readRecord').mockRejectedValue(new Error('I/O error'));

    expect(await settingsStore.getSettings()).toEqual(DEFAULT_SETTINGS);
  });
});
