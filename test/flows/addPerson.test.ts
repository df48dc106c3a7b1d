import { screen } from 'expo-router/testing-library';

import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredNames, readStoredPeople } from '@test/fixtures/storeDeck';
import { UNUSUAL_NAMES } from '@test/fixtures/unusualNames';
import {
  doublePressButton,
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
  waitUntilIdle,
} from '@test/support/interactions';
import { launchApp, openDeck } from '@test/support/launchApp';

describe('Add person', () => {
  async function openForm() {
    const services = await openDeck(buildDeckRecord({ personCount: 0 }));
    await pressButton('Add person');
    return services;
  }

  async function fillForm({ name = 'Ada Okafor', photo = {}, source = 'Library' } = {}) {
    const services = await openForm();
    services.mediaPicker.queuePhoto(photo);
    await pressButton(source);
    await enterText('Name', name);
    return services;
  }

  it('stores a camera photo at 2048 px at most, and leaves no copy in the cache', async () => {
    const services = await fillForm({ source: 'Camera' });

    await pressButton('Save');

    const originalImageSize = { width: 1536, height: 2048 };
    expect(await readStoredPeople(services)).toMatchObject([{ originalImageSize }]);
    expect(services.storage.listCacheFiles()).toEqual([]);
  });

  it('uses the whole image if it has no face', async () => {
    const services = await fillForm({ photo: { faces: [] } });

    await pressButton('Save');

    expect(await readStoredPeople(services)).toMatchObject([{ crop: null }]);
  });

  /** Picks a photo whose face detection lasts until the returned function is called. */
  async function startLoadingPhoto(services) {
    let finishDetection = () => {};
    services.faceService.detectFaces = () =>
      new Promise((resolve) => (finishDetection = () => resolve([])));
    services.mediaPicker.queuePhoto({});
    await pressButton('Library');
    return () => finishDetection();
  }

  it('cannot be saved while a photo is loading', async () => {
    await startLoadingPhoto(await fillForm());

    expect(getButton('Save')).toBeDisabled();
  });

  it('deletes a photo that finishes loading after the form was closed', async () => {
    const services = await openForm();
    const finishLoading = await startLoadingPhoto(services);
    jest.spyOn(services.storage, 'clearCache').mockResolvedValue();
    await pressButton('Back');

    finishLoading();
    await waitUntilIdle();

    expect(services.storage.listCacheFiles()).toEqual([]);
  });

  it('asks for the missing photo and name', async () => {
    await openForm();

    await pressButton('Save');

    expect(screen.getByText(/^Take a photo or choose one/)).toBeOnTheScreen();
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it.each([...UNUSUAL_NAMES, ['80 characters outside the BMP', '𠮷'.repeat(80)]])(
    'keeps a name with %s',
    async (_, name) => {
      const services = await fillForm({ name });

      await pressButton('Save');

      expect(screen.getByText(name)).toBeOnTheScreen();
      expect(await readStoredNames(services)).toEqual([name]);
    },
  );

  it.each([
    ['Name', 80],
    ['Note (optional)', 120],
  ])('limits %s to %i characters', async (label, maxLength) => {
    await fillForm();
    await enterText(label, 'a'.repeat(maxLength + 1));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(`Use ${maxLength} characters or fewer.`);
  });

  it('adds one person on a double tap of Save', async () => {
    const services = await fillForm();

    await doublePressButton('Save');

    expect(await readStoredNames(services)).toEqual(['Ada Okafor']);
  });

  it('keeps the photo and the name when low storage refuses the save', async () => {
    const services = await fillForm();
    services.storage.setFreeSpace(1_000);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/low on storage/);

    services.storage.setFreeSpace(null);
    await pressButton('Save');

    expect(await readStoredNames(services)).toEqual(['Ada Okafor']);
  });

  it('deletes the photo when the user discards the form', async () => {
    const services = await fillForm();

    await pressButton('Back', 'Discard');

    expect(getHeading('No one here yet')).toBeOnTheScreen();
    expect(services.storage.listCacheFiles()).toEqual([]);
  });

  it('keeps the chosen photo when a second pick is canceled', async () => {
    await fillForm();

    await pressButton('Library');

    expect(getButton('Crop photo')).toBeEnabled();
  });

  it('reports a photo that cannot be opened', async () => {
    const { mediaPicker, imageEditor } = await openForm();
    mediaPicker.queuePhoto();
    jest.spyOn(imageEditor, 'normalizeImage').mockRejectedValue(new Error('Decoding failed'));

    await pressButton('Library');

    expect(screen.getByRole('alert')).toHaveTextContent(/photo couldn’t be opened/);
  });

  it('still offers the library when the camera is denied', async () => {
    const { mediaPicker } = await openForm();
    mediaPicker.denyCamera();
    mediaPicker.queuePhoto();

    await pressButton('Camera', 'Choose from library');

    expect(getButton('Crop photo')).toBeEnabled();
  });

  it('refuses a 501st person', async () => {
    const decks = [buildDeckRecord({ personCount: 500 })];

    await launchApp({ url: '/decks/deck-1/people/new', decks });

    expect(getHeading('This deck is full')).toBeOnTheScreen();
    expect(queryButton('Save')).toBeNull();
  });
});
