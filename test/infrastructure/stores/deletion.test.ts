import { DEFAULT_SETTINGS } from '@/domain/entities/settings';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { storeDeck } from '@test/fixtures/storeDeck';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await storeDeck(services, buildDeckRecord({ id: 'deck-1' }));
  await storeDeck(services, buildDeckRecord({ id: 'deck-10' }));
  await services.settingsStore.saveSettings({ hapticsEnabled: false });
});

describe('deleteDeck', () => {
  it("deletes one deck's record and directory", async () => {
    await services.deckStore.deleteDeck('deck-1');

    expect([...services.storage.records.keys()]).toEqual(['deck:deck-10', 'settings']);
    expect(services.storage.listDirectories()).toEqual(['decks', 'decks/deck-10']);
  });

  it('succeeds twice on a double tap', async () => {
    const deletions = ['deck-1', 'deck-1'].map(services.deckStore.deleteDeck);

    await expect(Promise.all(deletions)).resolves.toHaveLength(2);
  });

  it.each(['', '..'])('refuses the deck id "%s"', async (deckId) => {
    await expect(services.deckStore.deleteDeck(deckId)).rejects.toThrow('not a path segment');
  });
});

describe('deleteAllData', () => {
  it('leaves no record, file or directory', async () => {
    await services.deckStore.deleteAllData();

    expect(services.storage.records.size).toBe(0);
    expect(services.storage.listDirectories()).toEqual([]);
  });

  it('leaves no cached record that an update could write back', async () => {
    await services.deckStore.deleteAllData();

    const update = services.deckStore.modifyDeck('deck-1', (record) => ({ ...record }));

    await expect(update).rejects.toThrow('cause=missing');
  });

  it('does not end on an empty key listing, which would leave records without images', async () => {
    jest.spyOn(services.storage, 'listRecordKeys').mockResolvedValueOnce([]);

    await services.deckStore.deleteAllData();

    expect((await services.restart().deckStore.listDecks()).records).toEqual([]);
  });
});

describe('an unfinished deleteAllData', () => {
  let deleteRecord: jest.SpyInstance;

  beforeEach(async () => {
    deleteRecord = jest.spyOn(services.storage, 'deleteRecord');
    deleteRecord.mockRejectedValue(new Error('I/O error'));
    await services.deckStore.deleteAllData();
  });

  it('hides the remaining decks and settings', async () => {
    const { deckStore, settingsStore } = services.restart();

    expect(await deckStore.listDecks()).toEqual({ records: [], damagedDecks: [] });
    expect(await settingsStore.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('is completed by the first listing of the next launch', async () => {
    deleteRecord.mockRestore();

    await services.restart().deckStore.listDecks();

    expect(services.storage.records.size).toBe(0);
    expect(services.storage.listFiles()).toEqual([]);
  });

  it('refuses a new deck that it would later delete', async () => {
    await expect(storeDeck(services, buildDeckRecord({ id: 'new' }))).rejects.toThrow('I/O error');
  });

  it('never deletes a deck that was created after it', async () => {
    deleteRecord.mockRestore();
    const record = await storeDeck(services, buildDeckRecord({ id: 'new' }));
    const { deckStore, storage } = services.restart();

    await deckStore.cleanUpStorage();

    expect((await deckStore.listDecks()).records).toEqual([record]);
    expect(storage.listFiles()).toHaveLength(6);
  });
});
