import { DeckFullError, LowStorageError } from '@/domain/errors';
import { RESERVED_BYTES } from '@/infrastructure/stores/imageFiles';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { decodeImage } from '@test/fakes/fakeImages';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { createImageCopies, readStoredDeck, storeDeck } from '@test/fixtures/storeDeck';

describe('insertDeck', () => {
  it('stores the record under one key, with its schema version', async () => {
    const services = createFakeServices();

    const record = await storeDeck(services, buildDeckRecord());

    expect([...services.storage.records.keys()]).toEqual(['deck:deck-1']);
    expect(JSON.parse(services.storage.records.get('deck:deck-1')!)).toEqual({
      schemaVersion: 1,
      ...record,
    });
  });

  it("stores each person's image at their own path", async () => {
    const services = createFakeServices();
    const { storage } = services;

    const { people } = await storeDeck(services, buildDeckRecord());

    const labels = people.map(
      (person) => decodeImage(storage.readFile(storage.getFileUri(person.thumbnailPath))).label,
    );
    expect(labels).toEqual(['Person 1', 'Person 2', 'Person 3']);
  });

  it('creates one deck from a double save', async () => {
    const services = createFakeServices();
    const record = buildDeckRecord();

    await Promise.all([storeDeck(services, record), storeDeck(services, record)]);

    expect((await services.deckStore.listDecks()).records).toEqual([record]);
    expect(services.storage.listFiles()).toHaveLength(6);
  });

  it('keeps two decks from files with the same name apart', async () => {
    const services = createFakeServices();

    await storeDeck(services, buildDeckRecord({ id: 'first', sourceFileName: 'Roster.pdf' }));
    await storeDeck(services, buildDeckRecord({ id: 'second', sourceFileName: 'Roster.pdf' }));

    expect((await services.deckStore.listDecks()).records).toHaveLength(2);
    expect(services.storage.listFiles()).toHaveLength(12);
  });

  it('creates no second sample deck', async () => {
    const services = createFakeServices();
    const firstSample = buildDeckRecord({ id: 'first', isSample: true });

    await Promise.all([
      storeDeck(services, firstSample),
      storeDeck(services, buildDeckRecord({ id: 'second', isSample: true })),
    ]);

    expect((await services.deckStore.listDecks()).records).toEqual([firstSample]);
  });

  it('succeeds on a retry with the same ids, even if the failed save left its files', async () => {
    const services = createFakeServices();
    const { storage } = services;
    const record = buildDeckRecord();
    const { writeRecord, deletePath } = storage;
    storage.writeRecord = async (key, value) => {
      if (key !== 'deck:deck-1') return writeRecord(key, value);
      storage.deletePath = () => Promise.reject(new Error('I/O error'));
      throw new Error('I/O error');
    };
    await expect(storeDeck(services, record)).rejects.toThrow('I/O error');
    expect(storage.listFiles()).toHaveLength(6);
    Object.assign(storage, { writeRecord, deletePath });

    await storeDeck(services, record);

    expect(await readStoredDeck(services)).toEqual(record);
  });

  it('refuses more than 500 people', async () => {
    const record = buildDeckRecord({ personCount: 501 });

    await expect(storeDeck(createFakeServices(), record)).rejects.toThrow(DeckFullError);
  });

  it('refuses a person whose image has no copy', async () => {
    const { deckStore } = createFakeServices();

    await expect(deckStore.insertDeck(buildDeckRecord())).rejects.toThrow(
      'no entry in imageCopies',
    );
  });

  it.each(['', '..', 'a/b'])('refuses the deck id "%s"', async (id) => {
    const record = buildDeckRecord({ id, personCount: 0 });

    await expect(storeDeck(createFakeServices(), record)).rejects.toThrow('not a path segment');
  });
});

describe('the free-space check', () => {
  function prepareSave(freeBytes: number | null) {
    const services = createFakeServices();
    const record = buildDeckRecord({ personCount: 1 });
    const imageCopies = createImageCopies(services, record.people).map(({ path }) => ({
      path,
      sourceUri: services.storage.writeCacheFile('jpg', '{}', 1000),
    }));
    services.storage.setFreeSpace(freeBytes);
    return { services, saveDeck: () => services.deckStore.insertDeck(record, { imageCopies }) };
  }

  it('refuses a save that is one byte too large, before any write', async () => {
    const { services, saveDeck } = prepareSave(RESERVED_BYTES + 1999);
    const writeRecord = jest.spyOn(services.storage, 'writeRecord');

    await expect(saveDeck()).rejects.toThrow(LowStorageError);

    expect(writeRecord).not.toHaveBeenCalled();
    expect(services.storage.listDirectories()).toEqual([]);
  });

  it.each([
    ['fits exactly', RESERVED_BYTES + 2000],
    ['has no free-space figure', null],
  ])('allows a save that %s', async (_, freeBytes) => {
    const { services, saveDeck } = prepareSave(freeBytes);

    await saveDeck();

    expect(services.storage.listFiles()).toHaveLength(2);
  });
});

describe('a save of many people', () => {
  it('reports each whole percent once, in order', async () => {
    const services = createFakeServices();
    const record = buildDeckRecord({ personCount: 500 });
    const fractions: number[] = [];

    await services.deckStore.insertDeck(record, {
      imageCopies: createImageCopies(services, record.people),
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual(Array.from({ length: 100 }, (_, index) => (index + 1) / 100));
  });

  it('lists the directory and writes records no more often than a save of one', async () => {
    async function countCalls(personCount: number) {
      const services = createFakeServices();
      const listDirectory = jest.spyOn(services.storage, 'listDirectory');
      const writeRecord = jest.spyOn(services.storage, 'writeRecord');
      await storeDeck(services, buildDeckRecord({ personCount }));
      return [listDirectory.mock.calls.length, writeRecord.mock.calls.length];
    }

    expect(await countCalls(500)).toEqual(await countCalls(1));
  });
});
