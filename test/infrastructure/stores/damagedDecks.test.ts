import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { storeDeck } from '@test/fixtures/storeDeck';

const intactRecord = buildDeckRecord({ id: 'intact', personCount: 1 });
const originalRecord = buildDeckRecord({ id: 'damaged', personCount: 1 });

function serializeRecord(changes: object, personChanges: object = {}) {
  const people = [{ ...originalRecord.people[0], ...personChanges }];
  return JSON.stringify({ schemaVersion: 1, deck: originalRecord.deck, people, ...changes });
}

async function launchWithRecord(json: string) {
  const services = createFakeServices();
  await storeDeck(services, intactRecord);
  await storeDeck(services, originalRecord);
  services.storage.records.set('deck:damaged', json);
  return services.restart();
}

describe.each([
  ['truncated JSON', serializeRecord({}).slice(0, 100), 'unreadable'],
  ['an empty value', '', 'unreadable'],
  ['no schema version', serializeRecord({ schemaVersion: undefined }), 'unreadable'],
  ['a field out of range', serializeRecord({}, { box: 9 }), 'unreadable'],
  ["another deck's id", serializeRecord({ deck: intactRecord.deck }), 'unreadable'],
  [
    "a path in another deck's directory",
    serializeRecord({}, { thumbnailPath: 'decks/intact/person-1-thumbnail.jpg' }),
    'unreadable',
  ],
  [
    'a path that leaves its directory',
    serializeRecord({}, { originalImagePath: 'decks/damaged/../intact/person-1-original.jpg' }),
    'unreadable',
  ],
  ['a newer schema version', serializeRecord({ schemaVersion: 2, people: {} }), 'newer_version'],
])('a record with %s', (_, json, cause) => {
  it('is listed as damaged, beside the intact deck', async () => {
    const { deckStore } = await launchWithRecord(json);

    expect(await deckStore.listDecks()).toEqual({
      records: [intactRecord],
      damagedDecks: [{ deckId: 'damaged', cause }],
    });
  });

  it('is never overwritten', async () => {
    const services = await launchWithRecord(json);

    await storeDeck(services, originalRecord);
    await expect(services.deckStore.modifyDeck('damaged', () => originalRecord)).rejects.toThrow();

    expect(services.storage.records.get('deck:damaged')).toBe(json);
  });

  it('keeps its images through cleanup, even with a marker', async () => {
    const { deckStore, storage } = await launchWithRecord(json);
    storage.records.set('marker:deck:damaged', '1');

    await deckStore.cleanUpStorage();

    expect(storage.listFiles()).toHaveLength(4);
  });

  it('is deleted on request, with its own images only', async () => {
    const { deckStore, storage } = await launchWithRecord(json);

    await deckStore.deleteDeck('damaged');

    expect([...storage.records.keys()]).toEqual(['deck:intact']);
    expect(storage.listFiles()).toEqual([
      'decks/intact/person-1-original.jpg',
      'decks/intact/person-1-thumbnail.jpg',
    ]);
  });
});

describe('a record whose read fails', () => {
  async function launchWithFailingRead() {
    const services = await launchWithRecord(serializeRecord({}));
    const { readRecord } = services.storage;
    const readSpy = jest
      .spyOn(services.storage, 'readRecord')
      .mockImplementation((key) =>
        key === 'deck:damaged' ? Promise.reject(new Error('I/O error')) : readRecord(key),
      );
    return { ...services, readSpy };
  }

  it('is listed as damaged', async () => {
    const { deckStore } = await launchWithFailingRead();

    const { damagedDecks } = await deckStore.listDecks();

    expect(damagedDecks).toEqual([{ deckId: 'damaged', cause: 'unreadable' }]);
  });

  it('opens as soon as a read succeeds', async () => {
    const { deckStore, readSpy } = await launchWithFailingRead();
    await deckStore.listDecks();

    readSpy.mockRestore();

    expect((await deckStore.listDecks()).records).toEqual([intactRecord, originalRecord]);
  });

  it('keeps its images through cleanup, even with a marker', async () => {
    const { deckStore, storage } = await launchWithFailingRead();
    storage.records.set('marker:deck:damaged', '1');

    await deckStore.cleanUpStorage();

    expect(storage.listFiles()).toHaveLength(4);
  });

  it('can be deleted', async () => {
    const { deckStore, storage } = await launchWithFailingRead();

    await deckStore.deleteDeck('damaged');

    expect(storage.records.has('deck:damaged')).toBe(false);
  });
});
