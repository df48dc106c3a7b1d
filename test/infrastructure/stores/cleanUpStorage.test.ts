import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { storeDeck } from '@test/fixtures/storeDeck';

const USED_PATHS = ['decks/deck-1/person-1-original.jpg', 'decks/deck-1/person-1-thumbnail.jpg'];

let services: FakeServices;

beforeEach(async () => {
  const previousLaunch = createFakeServices();
  await storeDeck(previousLaunch, buildDeckRecord({ personCount: 1 }));
  services = previousLaunch.restart();
});

describe('cleanUpStorage', () => {
  it.each(['staging/0.jpg', 'decks/deck-1/unused.jpg'])('deletes the orphan %s', async (path) => {
    services.storage.writeFile(path, 'orphan');

    await services.deckStore.cleanUpStorage();

    expect(services.storage.listFiles()).toEqual(USED_PATHS);
  });

  it('deletes a directory that has a marker and no record', async () => {
    services.storage.writeFile('decks/interrupted/a.jpg', 'orphan');
    services.storage.records.set('marker:deck:interrupted', '1');

    await services.deckStore.cleanUpStorage();

    expect(services.storage.listDirectories()).toEqual(['decks', 'decks/deck-1']);
  });

  it('keeps every photo if the record store is empty', async () => {
    services.storage.records.clear();

    await services.deckStore.cleanUpStorage();

    expect(services.storage.listFiles()).toEqual(USED_PATHS);
  });

  it('keeps every photo if the key listing fails', async () => {
    jest.spyOn(services.storage, 'listRecordKeys').mockRejectedValue(new Error('I/O error'));

    await services.deckStore.cleanUpStorage();

    expect(services.storage.listFiles()).toEqual(USED_PATHS);
  });

  it.each(['', '..'])('ignores a marker with the deck id "%s"', async (deckId) => {
    services.storage.records.set(`marker:deck:${deckId}`, '1');
    const deletePath = jest.spyOn(services.storage, 'deletePath');

    await services.deckStore.cleanUpStorage();

    expect(deletePath.mock.calls).toEqual([['staging']]);
  });

  it('leaves the cache alone, where an import in progress keeps its files', async () => {
    const pageUri = services.storage.writeCacheFile('jpg', 'page');

    await services.deckStore.cleanUpStorage();

    expect(services.storage.listCacheFiles()).toEqual([pageUri]);
  });

  it('keeps the files of a save that is running', async () => {
    const { deckStore, storage } = services;
    const { moveFile } = storage;
    const cleanups: Promise<void>[] = [];
    jest.spyOn(storage, 'moveFile').mockImplementation((sourcePath, destinationPath) => {
      cleanups.push(deckStore.cleanUpStorage());
      return moveFile(sourcePath, destinationPath);
    });

    await storeDeck(services, buildDeckRecord({ id: 'new', personCount: 2 }));
    await Promise.all(cleanups);

    expect(await storage.listDirectory('decks/new')).toHaveLength(4);
  });

  it("lets a user's change run between two decks", async () => {
    const { deckStore, storage } = services;
    await storeDeck(services, buildDeckRecord({ id: 'deck-2' }));
    const events: string[] = [];
    let change = Promise.resolve();
    jest.spyOn(storage, 'listDirectory').mockImplementation(async (path) => {
      events.push(path);
      if (path !== 'decks/deck-1') return [];
      change = deckStore.modifyDeck('deck-2', (record) => {
        events.push('change');
        return record;
      });
      return [];
    });

    await deckStore.cleanUpStorage();
    await change;

    expect(events).toEqual(['decks/deck-1', 'change', 'decks/deck-2']);
  });

  it('continues with the next deck after a failure', async () => {
    await storeDeck(services, buildDeckRecord({ id: 'deck-2', personCount: 0 }));
    services.storage.writeFile('decks/deck-2/unused.jpg', 'orphan');
    jest.spyOn(services.storage, 'listDirectory').mockRejectedValueOnce(new Error('I/O error'));

    await services.deckStore.cleanUpStorage();

    expect(services.storage.listFiles()).toEqual(USED_PATHS);
  });
});
