import { screen } from 'expo-router/testing-library';

import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDecks } from '@test/fixtures/storeDeck';
import {
  doublePressButton,
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '@test/support/interactions';
import { launchApp } from '@test/support/launchApp';

describe('the sample deck', () => {
  it('is copied into storage once on a double tap', async () => {
    const services = await launchApp();

    await doublePressButton('Add sample deck');

    expect(await readStoredDecks(services)).toHaveLength(1);
    expect(services.storage.listFiles()).toHaveLength(2 * 45);
    expect(services.storage.listCacheFiles()).toEqual([]);
  });

  it('shows the progress of a slow save', async () => {
    const services = await launchApp();
    services.storage.moveFile = () => new Promise(() => {});

    await pressButton('Add sample deck');

    expect(getHeading('Adding the sample deck')).toBeOnTheScreen();
  });

  it('is offered only while it does not exist', async () => {
    await launchApp({ decks: [buildDeckRecord({ name: 'Renamed', isSample: true })] });
    expect(queryButton('Add sample deck')).toBeNull();

    await pressButton('Actions for Renamed', 'Delete deck', 'Delete');

    expect(getButton('Add sample deck')).toBeEnabled();
  });

  it('is refused whole when storage is low', async () => {
    const services = await launchApp();
    services.storage.setFreeSpace(1_000);

    await pressButton('Add sample deck');

    expect(screen.getByText(/low on storage/)).toBeOnTheScreen();
    expect(services.storage.listFiles()).toEqual([]);
  });
});
