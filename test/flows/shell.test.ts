import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDecks, readStoredNames, storeDeck } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import { openReview } from '@test/support/importActions';
import {
  enterText,
  getButton,
  getHeading,
  getImageUri,
  pressButton,
  pressControl,
  waitUntilIdle,
} from '@test/support/interactions';
import { launchApp, openDeck, relaunchApp } from '@test/support/launchApp';
import { answerCards, openStudy } from '@test/support/studyActions';

const decks = [buildStudiedRecord()];

async function selectTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await waitUntilIdle();
}

describe('Settings', () => {
  const openSettings = () => launchApp({ url: '/settings', decks });

  it('says that data stays on the phone and is not backed up', async () => {
    await launchApp();

    await selectTab('Settings');

    expect(getHeading('Everything stays on this phone')).toBeOnTheScreen();
    expect(screen.getByText(/Decks are not backed up/)).toBeOnTheScreen();
  });

  it('credits the font and the portraits', async () => {
    await openSettings();

    expect(screen.getByText(/^Inter typeface/)).toBeOnTheScreen();
    expect(screen.getByText(/Open Peeps/)).toBeOnTheScreen();
  });

  it('plays a haptic for each answer by default', async () => {
    const { system } = await openStudy(buildStudiedRecord());

    await answerCards('Right', 'Wrong');

    expect(system.playedHaptics).toEqual(['correct', 'missed']);
  });

  it('plays no haptic once they are off, also after the next launch', async () => {
    const services = await openSettings();
    await pressControl('switch', 'Haptics');
    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();

    await relaunchApp(services, '/decks/deck-1/study');
    await answerCards('Right');

    expect(services.system.playedHaptics).toEqual([]);
  });

  it('reports a setting that was not saved, and keeps its old value', async () => {
    failRecordWrites(await openSettings());

    await pressControl('switch', 'Haptics');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  });

  it('deletes every record and file with Delete all data', async () => {
    const { storage } = await openSettings();
    await pressControl('switch', 'Haptics');
    storage.writeCacheFile('jpg', 'decoded image');

    await pressButton('Delete all data', 'Delete everything');

    expect([...storage.records, ...storage.listFiles(), ...storage.listCacheFiles()]).toEqual([]);
    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  });

  it('shows the empty list after Delete all data', async () => {
    await launchApp({ decks });
    await selectTab('Settings');

    await pressButton('Delete all data', 'Delete everything');
    await selectTab('Decks');

    expect(getHeading('Know everyone by name')).toBeOnTheScreen();
  });

  it('deletes nothing when Delete all data is canceled', async () => {
    const services = await openSettings();

    await pressButton('Delete all data', 'Cancel');

    expect(await readStoredDecks(services)).toEqual(decks);
  });
});

describe('startup', () => {
  it('deletes the files that an interrupted launch left', async () => {
    const services = createFakeServices();
    const { storage } = services;
    await storeDeck(services, buildDeckRecord());
    const expectedFiles = storage.listFiles();
    storage.writeFile('decks/deck-1/orphan.jpg', 'photo');
    storage.writeCacheFile('pdf', '%PDF-1.7');

    await relaunchApp(services);

    expect(storage.listFiles()).toEqual(expectedFiles);
    expect(storage.listCacheFiles()).toEqual([]);
  });

  it('finds the images after the document directory has moved', async () => {
    const services = await openDeck(buildDeckRecord({ personCount: 1 }));
    services.storage.moveDocumentDirectory();

    await relaunchApp(services, '/decks/deck-1');

    const uri = getImageUri(screen.getByTestId('portrait'));
    expect(services.storage.readFile(uri)).toContain('Person 1');
  });
});

describe('a photo that was taken while the system closed the app', () => {
  function launchWithPhoto() {
    const services = createFakeServices();
    services.mediaPicker.queueInterruptedPhoto();
    return launchApp({ services, decks: [buildDeckRecord({ personCount: 0 })] });
  }

  it('is added to the deck that the user chooses', async () => {
    const services = await launchWithPhoto();

    await pressButton('Biology 101');
    await enterText('Name', 'Ada Okafor');
    await pressButton('Save');

    expect(await readStoredNames(services)).toEqual(['Ada Okafor']);
    expect(screen.queryByText('Your photo is still here')).toBeNull();
  });

  it('is kept, with a question, when the sheet is dismissed', async () => {
    const { storage } = await launchWithPhoto();

    await pressButton('Dismiss');

    expect(getHeading('Discard the photo?')).toBeOnTheScreen();
    expect(storage.listCacheFiles()).toHaveLength(1);
  });

  it('is deleted when the user discards it', async () => {
    const { storage } = await launchWithPhoto();

    await pressButton('Discard photo');

    expect(storage.listCacheFiles()).toEqual([]);
  });
});

it('recovers from a render error through the error boundary', async () => {
  const consoleError = jest.mocked(console.error).mockImplementation();
  const services = createFakeServices();
  const getFileUri = jest.spyOn(services.storage, 'getFileUri');
  await launchApp({ services, decks });
  getFileUri.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await pressButton(/^Biology 101/);
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  consoleError.mockClear();

  getFileUri.mockRestore();
  await pressButton('Try again');

  expect(screen.getByText('Biology 101')).toBeOnTheScreen();
});

describe('at text scale 2 on a 320 pt screen', () => {
  const defaultWindow = Dimensions.get('window');
  const smallWindow = { ...defaultWindow, width: 320, height: 568, fontScale: 2 };

  beforeAll(() => Dimensions.set({ window: smallWindow }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('Decks and Deck detail keep every action', async () => {
    await launchApp({ decks });
    for (const name of ['Import PDF', 'New empty deck', 'Add sample deck']) {
      expect(getButton(name)).toBeEnabled();
    }

    await pressButton(/^Biology 101/);

    for (const name of ['Study', 'Add person', 'Rename', 'Reset progress']) {
      expect(getButton(name)).toBeEnabled();
    }
  });

  it('a PDF can be imported and studied', async () => {
    await openReview();

    await pressButton(/^Save deck/, 'Study', 'Got it', 'Got it', 'Got it', 'Show name', 'Right');

    expect(screen.getByText(/1 this session/)).toBeOnTheScreen();
  });
});
