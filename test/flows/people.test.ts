import { screen } from 'expo-router/testing-library';

import { decodeImage } from '@test/fakes/fakeImages';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredNames, readStoredPeople } from '@test/fixtures/storeDeck';
import { UNUSUAL_NAMES } from '@test/fixtures/unusualNames';
import { failRecordWrites } from '@test/support/failRecordWrites';
import {
  doublePressButton,
  enterText,
  getButton,
  getHeading,
  pressButton,
  pressControl,
  queryButton,
  waitUntilIdle,
} from '@test/support/interactions';
import { getPathname, launchApp, openDeck } from '@test/support/launchApp';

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

describe('Edit person', () => {
  const progress = { introducedAt: 2, box: 3, everKnown: true };
  const record = buildStudiedRecord({ people: [progress] });

  async function openForm() {
    const services = await openDeck(record);
    await pressButton(/^Person 1/);
    return services;
  }

  it('changes only the name and the note', async () => {
    const services = await openForm();
    await enterText('Name', 'Siobhán');
    await enterText('Note (optional)', 'shiv-AWN');

    await pressButton('Save');

    expect(getButton(/^Siobhán/)).toBeOnTheScreen();
    expect(await readStoredPeople(services)).toEqual([
      { ...record.people[0], name: 'Siobhán', note: 'shiv-AWN' },
    ]);
  });

  it('replaces both image files and keeps the progress', async () => {
    const services = await openForm();
    const { storage } = services;
    services.mediaPicker.queuePhoto({ label: 'new photo' });

    await pressButton('Library', 'Save');

    const images = storage.listFiles().map((path) => storage.readFile(storage.getFileUri(path)));
    expect(images.map((image) => decodeImage(image).label)).toEqual(['new photo', 'new photo']);
    expect(await readStoredPeople(services)).toMatchObject([progress]);
  });

  it('excludes the person and keeps the progress', async () => {
    const services = await openForm();

    await pressControl('switch', 'Exclude from study');
    await pressButton('Save');

    expect(getButton('Person 1, Excluded')).toBeOnTheScreen();
    expect(await readStoredPeople(services)).toMatchObject([progress]);
  });

  it('deletes the person and their images, without asking about unsaved edits', async () => {
    const services = await openForm();
    await enterText('Name', 'Unsaved');

    await pressButton('Delete person', 'Delete');

    expect(getHeading('No one here yet')).toBeOnTheScreen();
    expect(services.storage.listFiles()).toEqual([]);
  });

  it('keeps the edits on screen when the save fails', async () => {
    failRecordWrites(await openForm());
    await enterText('Name', 'Siobhán');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Siobhán');
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await openForm();
    await enterText('Name', 'Siobhán');

    await pressButton('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Siobhán');
  });

  it('closes without a question when nothing changed', async () => {
    await openForm();

    await pressButton('Back');

    expect(getPathname()).toBe('/decks/deck-1');
  });
});
