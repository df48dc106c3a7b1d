import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDeck, readStoredDecks, storeDeck } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import {
  doublePressButton,
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
  suspendCalls,
  waitUntilIdle,
} from '@test/support/interactions';
import { getPathname, launchApp } from '@test/support/launchApp';

const decks = [buildDeckRecord()];

describe('the list', () => {
  it('explains the app and offers three ways to start while there is no deck', async () => {
    await launchApp();

    expect(getHeading('Know everyone by name')).toBeOnTheScreen();
    for (const name of ['Import PDF', 'Add sample deck', 'New empty deck']) {
      expect(getButton(name)).toBeEnabled();
    }
  });

  it('opens a deck from a card with its name, counts and last study date', async () => {
    const lastStudiedAt = '2026-09-13T09:00:00.000Z';
    await launchApp({ decks: [buildStudiedRecord({ personCount: 5, lastStudiedAt })] });

    await pressButton('Biology 101, 5 people · 3 in play, Studied yesterday');

    expect(getPathname()).toBe('/decks/deck-1');
  });

  it('shows a spinner until the decks have loaded', async () => {
    const services = createFakeServices();
    const resumeListing = suspendCalls(services.deckStore, 'listDecks');
    await launchApp({ services });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await resumeListing();

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  it('offers another try when loading fails', async () => {
    const services = createFakeServices();
    jest.spyOn(services.deckStore, 'listDecks').mockRejectedValueOnce(new Error('Read failed'));
    await launchApp({ services, decks });
    expect(getHeading('Couldn’t open your decks')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getButton(/^Biology 101/)).toBeOnTheScreen();
  });
});

describe('Keep going', () => {
  it('opens Study for the deck that was studied last', async () => {
    await launchApp({
      decks: [
        buildStudiedRecord({ lastStudiedAt: '2026-09-10T09:00:00.000Z' }),
        buildStudiedRecord({ id: 'cast', name: 'Cast', lastStudiedAt: '2026-09-12T09:00:00.000Z' }),
      ],
    });

    await pressButton(/^Keep going, Cast/);

    expect(getPathname()).toBe('/decks/cast/study');
  });

  it('is absent until a deck has been studied', async () => {
    await launchApp({ decks });

    expect(queryButton(/^Keep going/)).toBeNull();
  });
});

describe('New empty deck', () => {
  it('creates one deck on a double tap, and opens it', async () => {
    const services = await launchApp();
    await pressButton('New empty deck');
    await enterText('Deck name', '  Spring   cast ');

    await doublePressButton('Create deck');

    expect(getHeading('No one here yet')).toBeOnTheScreen();
    expect(await readStoredDecks(services)).toMatchObject([{ deck: { name: 'Spring cast' } }]);
  });

  it.each([
    ['a blank name', '  ', 'Give the deck a name.'],
    ['a name of 61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses %s', async (_, name, expectedError) => {
    const services = await launchApp();
    await pressButton('New empty deck');
    await enterText('Deck name', name);

    await pressButton('Create deck');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await readStoredDecks(services)).toEqual([]);
  });
});

describe('the deck menu', () => {
  it('offers Rename and Delete after a long press', async () => {
    await launchApp({ decks });

    fireEvent(getButton(/^Biology 101/), 'longPress');
    await waitUntilIdle();

    expect(getButton('Rename')).toBeEnabled();
    expect(getButton('Delete deck')).toBeEnabled();
  });

  it('renames the deck', async () => {
    await launchApp({ decks });
    await pressButton('Actions for Biology 101', 'Rename');

    await enterText('Deck name', 'Chemistry');
    await pressButton('Save');

    expect(getButton(/^Chemistry, 3 people/)).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed rename, for another try', async () => {
    const services = await launchApp({ decks });
    const restoreWrites = failRecordWrites(services);
    await pressButton('Actions for Biology 101', 'Rename');
    await enterText('Deck name', 'Chemistry');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);

    restoreWrites();
    await pressButton('Save');

    expect((await readStoredDeck(services)).deck.name).toBe('Chemistry');
  });

  it('deletes the deck and its images after naming what is lost', async () => {
    const services = await launchApp({ decks });
    await pressButton('Actions for Biology 101', 'Delete deck');
    expect(screen.getByText(/This deletes 3 people/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(queryButton(/^Biology 101/)).toBeNull();
    expect(services.storage.listFiles()).toEqual([]);
  });

  it('keeps the deck when the deletion is canceled', async () => {
    await launchApp({ decks });

    await pressButton('Actions for Biology 101', 'Delete deck', 'Cancel');

    expect(getButton(/^Biology 101/)).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    failRecordWrites(await launchApp({ decks }));

    await pressButton('Actions for Biology 101', 'Delete deck', 'Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });
});

describe('a damaged deck', () => {
  async function launchWithRecord(json: string, url = '/') {
    const services = createFakeServices();
    await storeDeck(services, buildDeckRecord({ id: 'damaged', personCount: 1 }));
    services.storage.records.set('deck:damaged', json);
    return launchApp({ url, services: services.restart(), decks });
  }

  it.each([
    ['Damaged deck', '{"schemaVersion":1,"de'],
    ['Deck from a newer Byname', '{"schemaVersion":2}'],
  ])('is listed as "%s" beside the intact decks', async (expectedTitle, json) => {
    await launchWithRecord(json);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getButton(/^Biology 101/)).toBeOnTheScreen();
  });

  it('keeps its images until the user deletes it', async () => {
    const { storage } = await launchWithRecord('{');
    expect(await storage.listDirectory('decks/damaged')).toHaveLength(2);

    await pressButton('Delete deck', 'Delete');

    expect(screen.queryByText('Damaged deck')).toBeNull();
    expect(await storage.listDirectory('decks/damaged')).toEqual([]);
  });

  it('is explained when a link opens it', async () => {
    await launchWithRecord('{', '/decks/damaged');

    expect(getHeading('Damaged deck')).toBeOnTheScreen();
  });
});
