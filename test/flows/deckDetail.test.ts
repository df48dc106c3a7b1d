import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDeck } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import {
  doublePressButton,
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '@test/support/interactions';
import { getPathname, launchApp, openDeck } from '@test/support/launchApp';
import { getShownPersonId } from '@test/support/studyActions';

describe('Deck detail', () => {
  const record = buildStudiedRecord({
    personCount: 4,
    people: [{ box: 3 }, { box: 1 }, { box: 5, excluded: true }],
  });

  it('marks each person as in play, excluded or not yet introduced', async () => {
    await openDeck(record);

    expect(getButton('Person 1, In play, level 3 of 5')).toBeOnTheScreen();
    expect(getButton('Person 3, Excluded')).toBeOnTheScreen();
    expect(getButton('Person 4, Not yet introduced, Next')).toBeOnTheScreen();
  });

  it('counts mastery without the excluded people', async () => {
    await openDeck(record);

    for (const text of ['of 3 known', '1 known', '1 learning', '1 to meet']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a new name here and in the list of decks', async () => {
    await openDeck(record);
    await pressButton('Rename');
    await enterText('Deck name', 'Chemistry');

    await pressButton('Save');

    expect(getHeading('Chemistry')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getButton(/^Chemistry/)).toBeOnTheScreen();
  });

  it('keeps the progress when the reset is canceled', async () => {
    const services = await openDeck(record);

    await pressButton('Reset progress', 'Cancel');

    expect(await readStoredDeck(services)).toEqual(record);
  });

  it('reports a failed reset', async () => {
    failRecordWrites(await openDeck(record));

    await pressButton('Reset progress', 'Reset');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  it('returns to the list after the deck is deleted', async () => {
    await openDeck(record);

    await pressButton('More actions', 'Delete deck', 'Delete');

    expect(getHeading('Know everyone by name')).toBeOnTheScreen();
  });

  it('opens one screen on a double tap', async () => {
    await openDeck(record);

    await doublePressButton(/^Person 1/);
    await pressButton('Back');

    expect(getPathname()).toBe('/decks/deck-1');
  });

  it('leaves one screen on a double tap of Back', async () => {
    await openDeck(record);
    await pressButton(/^Person 1/);

    await doublePressButton('Back');

    expect(getPathname()).toBe('/decks/deck-1');
  });

  it('marks a photo that cannot be loaded', async () => {
    await openDeck(buildDeckRecord({ personCount: 1 }));

    fireEvent(screen.getByTestId('portrait'), 'error', { nativeEvent: { error: 'Not found' } });

    expect(screen.getByRole('img', { name: 'Photo missing' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  const record = buildDeckRecord({ people: [{ name: 'José Núñez' }, { name: 'Ada Okafor' }] });

  it('ignores case and accents', async () => {
    await openDeck(record);

    await enterText('Search people', 'NUNEZ');

    expect(getButton(/^José Núñez/)).toBeOnTheScreen();
    expect(queryButton(/^Ada Okafor/)).toBeNull();
  });

  it('says when nobody matches', async () => {
    await openDeck(record);

    await enterText('Search people', 'zoe');

    expect(screen.getByText('No one matches “zoe”.')).toBeOnTheScreen();
  });

  it('lists everyone again when it is cleared', async () => {
    await openDeck(record);
    await enterText('Search people', 'zoe');

    await pressButton('Clear search');

    expect(screen.getAllByText('Not yet introduced')).toHaveLength(2);
  });
});

describe('Learn next', () => {
  const record = buildStudiedRecord({ personCount: 6 });

  it('makes the person the next Add Face', async () => {
    await openDeck(record);

    await pressButton(/^Person 6/, 'Learn next', 'Back', 'Study', 'Add Face');

    expect(getShownPersonId()).toBe('person-6');
  });

  it('is not offered for a person in play', async () => {
    await launchApp({ url: '/decks/deck-1/people/person-1', decks: [record] });

    expect(getHeading('Edit person')).toBeOnTheScreen();
    expect(queryButton('Learn next')).toBeNull();
  });

  it('reports a failed save', async () => {
    failRecordWrites(await openDeck(record));

    await pressButton(/^Person 6/, 'Learn next');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('a link', () => {
  it.each([
    ['/decks/deleted', 'This deck is gone'],
    ['/decks/deleted/study', 'This deck is gone'],
    ['/decks/deleted/people/new', 'This deck is gone'],
    ['/unknown', 'Nothing here'],
  ])('to %s says "%s" and leads to the decks', async (url, expectedTitle) => {
    await launchApp({ url });
    expect(getHeading(expectedTitle)).toBeOnTheScreen();

    await pressButton('Go to decks');

    expect(getPathname()).toBe('/');
  });

  it('to a deleted person says so', async () => {
    await launchApp({ url: '/decks/deck-1/people/deleted', decks: [buildDeckRecord()] });

    expect(getHeading('This person is gone')).toBeOnTheScreen();
  });

  it.each(['/import', '/crop'])('to %s opens the decks, because it has no file', async (url) => {
    await launchApp({ url });

    expect(getPathname()).toBe('/');
  });
});
