import { screen } from 'expo-router/testing-library';

import { decodeImage } from '@test/fakes/fakeImages';
import { buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredPeople } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
  pressControl,
} from '@test/support/interactions';
import { getPathname, openDeck } from '@test/support/launchApp';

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
