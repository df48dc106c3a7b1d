import type { DeckRecord } from '@/domain/entities/deck';
import type { Person } from '@/domain/entities/person';
import { DeckFullError, LowStorageError } from '@/domain/errors';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { buildPerson } from '@test/fixtures/buildPerson';
import { createImageCopies, readStoredDeck, storeDeck } from '@test/fixtures/storeDeck';

let services: FakeServices;
let record: DeckRecord;

beforeEach(async () => {
  services = createFakeServices();
  record = await storeDeck(services, buildDeckRecord());
});

function renameDeck(name: string, deckId = 'deck-1') {
  return services.deckStore.modifyDeck(deckId, ({ deck, people }) => ({
    deck: { ...deck, name },
    people,
  }));
}

function updateFirstPerson(changes: Partial<Person>) {
  return services.deckStore.modifyDeck('deck-1', ({ deck, people }) => ({
    deck,
    people: people.map((person, index) => (index === 0 ? { ...person, ...changes } : person)),
  }));
}

function addPerson(person: Person) {
  return services.deckStore.modifyDeck(
    person.deckId,
    ({ deck, people }) => ({ deck, people: [...people, person] }),
    { imageCopies: createImageCopies(services, [person]) },
  );
}

describe('overlapping changes', () => {
  it('keeps both an answer and a rename', async () => {
    await Promise.all([updateFirstPerson({ box: 1 }), renameDeck('Chemistry')]);

    const { deck, people } = await readStoredDeck(services);
    expect([deck.name, people[0]?.box]).toEqual(['Chemistry', 1]);
  });

  it('applies them in call order', async () => {
    await Promise.all([addPerson(buildPerson({ id: 'new' })), renameDeck('A'), renameDeck('B')]);

    expect((await readStoredDeck(services)).deck.name).toBe('B');
  });

  it('runs the next change after one that fails', async () => {
    jest.spyOn(services.storage, 'writeRecord').mockRejectedValueOnce(new Error('I/O error'));

    const results = await Promise.allSettled([renameDeck('A'), updateFirstPerson({ box: 1 })]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect((await readStoredDeck(services)).deck.name).toBe(record.deck.name);
  });

  it('adds a person once on a double save', async () => {
    const person = buildPerson({ id: 'new' });

    await Promise.allSettled([addPerson(person), addPerson(person)]);

    expect((await readStoredDeck(services)).people).toEqual([...record.people, person]);
  });

  it('does not bring back a deck that was deleted just before', async () => {
    const deletion = services.deckStore.deleteDeck('deck-1');

    await expect(renameDeck('Chemistry')).rejects.toThrow('cause=missing');

    await deletion;
    expect(services.storage.records.size).toBe(0);
  });
});

describe('an update without images', () => {
  it('makes one storage call, the record write', async () => {
    const spies = (['readRecord', 'listRecordKeys', 'listDirectory', 'deletePath'] as const).map(
      (methodName) => jest.spyOn(services.storage, methodName),
    );
    const writeRecord = jest.spyOn(services.storage, 'writeRecord');

    await updateFirstPerson({ box: 1 });

    expect(writeRecord).toHaveBeenCalledTimes(1);
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  it('is saved when free space is low', async () => {
    services.storage.setFreeSpace(0);

    await updateFirstPerson({ box: 1 });

    expect((await readStoredDeck(services)).people[0]?.box).toBe(1);
  });

  it('writes nothing if it returns the same record', async () => {
    const writeRecord = jest.spyOn(services.storage, 'writeRecord');

    await services.deckStore.modifyDeck('deck-1', (latestRecord) => latestRecord);

    expect(writeRecord).not.toHaveBeenCalled();
  });

  it('is refused if the next launch could not read its result', async () => {
    await expect(updateFirstPerson({ crop: { x: NaN, y: 0, w: 1, h: 1 } })).rejects.toThrow();

    expect(await readStoredDeck(services)).toEqual(record);
  });
});

describe('an update with images', () => {
  it("deletes a removed person's images, also when free space is low", async () => {
    services.storage.setFreeSpace(0);

    await services.deckStore.modifyDeck('deck-1', ({ deck, people }) => ({
      deck,
      people: people.slice(2),
    }));

    expect(services.storage.listFiles()).toEqual([
      'decks/deck-1/person-3-original.jpg',
      'decks/deck-1/person-3-thumbnail.jpg',
    ]);
  });

  it('stores no copy that the new record does not use', async () => {
    const imageCopies = createImageCopies(services, [buildPerson({ id: 'unused' })]);

    await services.deckStore.modifyDeck('deck-1', (latest) => ({ ...latest }), { imageCopies });

    expect(services.storage.listFiles()).toHaveLength(6);
  });

  it('is refused when free space is low', async () => {
    services.storage.setFreeSpace(1000);

    await expect(addPerson(buildPerson({ id: 'new' }))).rejects.toThrow(LowStorageError);
  });

  it('is refused if it adds a person to a full deck', async () => {
    await storeDeck(services, buildDeckRecord({ id: 'full', personCount: 500 }));

    const person = buildPerson({ id: 'new', deckId: 'full' });

    await expect(addPerson(person)).rejects.toThrow(DeckFullError);
  });

  it('is refused if it refers to an image that is not stored', async () => {
    const update = updateFirstPerson({ thumbnailPath: 'decks/deck-1/deleted.jpg' });

    await expect(update).rejects.toThrow('no entry in imageCopies');
  });

  it("is refused if it refers to another deck's directory", async () => {
    const person = buildPerson({ id: 'new', thumbnailPath: 'decks/deck-2/new.jpg' });

    await expect(addPerson(person)).rejects.toThrow('outside the deck directory');
  });
});
