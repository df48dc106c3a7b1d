import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { storeDeck } from '@test/fixtures/storeDeck';

describe('the backup exclusion', () => {
  it('covers each image before the image is written', async () => {
    const services = createFakeServices();
    const { storage } = services;
    const exclusions: boolean[] = [];
    for (const methodName of ['copyFile', 'moveFile'] as const) {
      const writeFile = storage[methodName];
      storage[methodName] = (source, destinationPath) => {
        exclusions.push(storage.isExcludedFromBackup(destinationPath));
        return writeFile(source, destinationPath);
      };
    }

    await storeDeck(services, buildDeckRecord({ personCount: 1 }));

    expect(exclusions).toEqual([true, true, true, true]);
  });

  it('is set again at launch', async () => {
    const { deckStore, storage } = createFakeServices();
    storage.writeFile('decks/deck-1/a.jpg', 'photo');

    await deckStore.cleanUpStorage();

    expect(storage.isExcludedFromBackup('decks/deck-1/a.jpg')).toBe(true);
  });

  it('covers a deck that is created after Delete all data', async () => {
    const services = createFakeServices();
    await storeDeck(services, buildDeckRecord({ id: 'old' }));
    await services.deckStore.deleteAllData();

    await storeDeck(services, buildDeckRecord({ id: 'new' }));

    expect(services.storage.isExcludedFromBackup('decks/new')).toBe(true);
  });
});
