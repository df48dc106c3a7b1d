import type { Deck, DeckRecord } from '../entities/deck';
import { INITIAL_PROGRESS, type Person, type PersonImages } from '../entities/person';

type NewDeck = Pick<Deck, 'id' | 'name'> & Partial<Pick<Deck, 'isSample' | 'sourceFileName'>>;

export type NewPerson = PersonImages & Pick<Person, 'id' | 'name' | 'importedName' | 'note'>;

export function createEmptyRecord(newDeck: NewDeck, createdAt: Date): DeckRecord {
  const deck: Deck = {
    isSample: false,
    sourceFileName: null,
    ...newDeck,
    createdAt: createdAt.toISOString(),
    lastStudiedAt: null,
    cardCounter: 0,
  };
  return { deck, people: [] };
}

/** Adds people at the end of the list and of the order of introduction. */
export function appendPeople({ deck, people }: DeckRecord, newPeople: NewPerson[]): DeckRecord {
  const firstSortIndex = Math.max(-1, ...people.map((person) => person.sortIndex)) + 1;
  const appendedPeople = newPeople.map((newPerson, index) => ({
    ...newPerson,
    ...INITIAL_PROGRESS,
    deckId: deck.id,
    excluded: false,
    sortIndex: firstSortIndex + index,
  }));
  return { deck, people: [...people, ...appendedPeople] };
}

export function findPerson(record: DeckRecord, personId: string): Person | undefined {
  return record.people.find((person) => person.id === personId);
}

/** Throws if the person is not in the deck, so that no change is silently dropped. */
export function patchPerson(
  record: DeckRecord,
  personId: string,
  getChanges: (person: Person) => Partial<Person>,
): DeckRecord {
  const target = findPerson(record, personId);
  if (!target) throw new Error(`personId=${personId} is not in deckId=${record.deck.id}`);
  const patched = { ...target, ...getChanges(target) };
  return {
    ...record,
    people: record.people.map((person) => (person === target ? patched : person)),
  };
}

/** Returns the most recently studied deck that still has someone to study. */
export function findLastStudied(records: DeckRecord[]): DeckRecord | undefined {
  return records
    .filter(({ deck, people }) => deck.lastStudiedAt && people.some((person) => !person.excluded))
    .sort((left, right) => getStudyTime(right) - getStudyTime(left))[0];
}

function getStudyTime({ deck }: DeckRecord): number {
  return Date.parse(deck.lastStudiedAt ?? deck.createdAt);
}
