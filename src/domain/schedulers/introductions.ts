import { isAwaitingIntroduction, isInPlay } from '../decks/progress';
import { patchPerson } from '../decks/records';
import type { DeckRecord } from '../entities/deck';
import type { Person } from '../entities/person';

const INITIAL_PERSON_COUNT = 3;
const QUIZ_DELAY_CARD_COUNT = 3;

/** Returns the included people who are not yet introduced, in the order that they will be. */
export function getIntroductionQueue(people: Person[]): Person[] {
  return people
    .filter(isAwaitingIntroduction)
    .sort((left, right) => left.sortIndex - right.sortIndex);
}

/** Puts up to three people in play if nobody is. Otherwise returns `record` itself. */
export function introduceInitialPeople(record: DeckRecord): DeckRecord {
  if (record.people.some(isInPlay)) return record;
  return getIntroductionQueue(record.people)
    .slice(0, INITIAL_PERSON_COUNT)
    .reduce((result, person) => introducePerson(result, person.id, null), record);
}

/** Add Face: puts the next person in play and schedules their first quiz. */
export function introduceNextPerson(record: DeckRecord): DeckRecord {
  const [person] = getIntroductionQueue(record.people);
  if (!person) return record;
  return introducePerson(record, person.id, record.deck.cardCounter + QUIZ_DELAY_CARD_COUNT);
}

export function completeIntroduction(record: DeckRecord, personId: string): DeckRecord {
  return patchPerson(record, personId, () => ({ isIntroductionPending: false }));
}

/** Learn next: gives the person the queue's first `sortIndex`, and shifts those ahead of them. */
export function prioritizeIntroduction(record: DeckRecord, personId: string): DeckRecord {
  const queue = getIntroductionQueue(record.people);
  const reorderedQueue = [
    ...queue.filter((person) => person.id === personId),
    ...queue.filter((person) => person.id !== personId),
  ];
  const sortIndexById = new Map(
    reorderedQueue.map((person, index) => [person.id, queue[index]?.sortIndex]),
  );
  const people = record.people.map((person) => ({
    ...person,
    sortIndex: sortIndexById.get(person.id) ?? person.sortIndex,
  }));
  return { ...record, people };
}

/** True when someone is left to introduce and everyone in play has left box 0. */
export function isReadyForNewFace(people: Person[]): boolean {
  return (
    people.some(isAwaitingIntroduction) &&
    people.filter(isInPlay).every((person) => person.box >= 1)
  );
}

function introducePerson(
  record: DeckRecord,
  personId: string,
  pendingQuizAt: number | null,
): DeckRecord {
  return patchPerson(record, personId, () => ({
    introducedAt: record.deck.cardCounter,
    isIntroductionPending: true,
    pendingQuizAt,
  }));
}
