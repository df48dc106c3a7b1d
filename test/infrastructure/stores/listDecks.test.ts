import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDeck, storeDeck } from '@test/fixtures/storeDeck';

describe('listDecks', () => {
  it('includes a change that was requested before the call', async () => {
    const services = createFakeServices();
    const record = buildDeckRecord();

    const [, listing] = await Promise.all([
      storeDeck(services, record),
      services.deckStore.listDecks(),
    ]);

    expect(listing).toEqual({ records: [record], damagedDecks: [] });
  });

  it('keeps the identity of a record that did not change', async () => {
    const services = createFakeServices();
    await storeDeck(services, buildDeckRecord({ id: 'unchanged' }));
    await storeDeck(services, buildDeckRecord({ id: 'changed' }));
    const { deckStore } = services.restart();
    const previousListing = await deckStore.listDecks();

    await deckStore.modifyDeck('changed', ({ deck }) => ({ deck, people: [] }));

    expect((await deckStore.listDecks()).records[0]).toBe(previousListing.records[0]);
  });

  it('reads each record once per launch', async () => {
    const services = createFakeServices();
    await storeDeck(services, buildDeckRecord());
    const { deckStore, storage } = services.restart();
    await deckStore.listDecks();
    const readRecord = jest.spyOn(storage, 'readRecord');

    await deckStore.listDecks();

    expect(readRecord).not.toHaveBeenCalled();
  });

  it('rejects if the key listing fails, instead of reporting no decks', async () => {
    const { deckStore, storage } = createFakeServices();
    jest.spyOn(storage, 'listRecordKeys').mockRejectedValue(new Error('I/O error'));

    await expect(deckStore.listDecks()).rejects.toThrow('I/O error');
  });

  it('returns paths that open after the document directory moves', async () => {
    const services = createFakeServices();
    const { storage } = services;
    await storeDeck(services, buildDeckRecord({ people: [{ name: 'Ada Okafor' }] }));

    storage.moveDocumentDirectory();

    const { people } = await readStoredDeck(services);
    expect(storage.readFile(storage.getFileUri(people[0]!.thumbnailPath))).toContain('Ada Okafor');
  });
});
