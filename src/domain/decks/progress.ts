import type { DeckRecord } from '../entities/deck';
import { INITIAL_PROGRESS, type Person, type PersonProgress } from '../entities/person';

export const KNOWN_BOX = 3;

const PROGRESS_KEYS = Object.keys(INITIAL_PROGRESS) as (keyof PersonProgress)[];

/** Each count leaves out excluded people. */
export type Mastery = {
  includedCount: number;
  inPlayCount: number;
  knownCount: number;
};

export function isInPlay(person: Person): boolean {
  return !person.excluded && person.introducedAt !== null;
}

export function isAwaitingIntroduction(person: Person): boolean {
  return !person.excluded && person.introducedAt === null;
}

export function isKnown(person: Person): boolean {
  return isInPlay(person) && person.box >= KNOWN_BOX;
}

export function getMastery(people: Person[]): Mastery {
  return {
    includedCount: people.filter((person) => !person.excluded).length,
    inPlayCount: people.filter(isInPlay).length,
    knownCount: people.filter(isKnown).length,
  };
}

export function clearProgress({ deck, people }: DeckRecord): DeckRecord {
  return {
    deck: { ...deck, cardCounter: 0, lastStudiedAt: null },
    people: people.map((person) => ({ ...person, ...INITIAL_PROGRESS })),
  };
}

/**
 * Returns `target` with the study progress of `source`. Names, photos and membership stay. A person
 * whose progress is equal keeps their identity, so an answer copies one person, not the deck.
 */
export function copyProgress(source: DeckRecord, target: DeckRecord): DeckRecord {
  const sourcePeopleById = new Map(source.people.map((person) => [person.id, person]));
  const { cardCounter, lastStudiedAt } = source.deck;
  return {
    deck: { ...target.deck, cardCounter, lastStudiedAt },
    people: target.people.map((person) => {
      const sourcePerson = sourcePeopleById.get(person.id) ?? person;
      const isUnchanged =
        sourcePerson === person || PROGRESS_KEYS.every((key) => sourcePerson[key] === person[key]);
      if (isUnchanged) return person;
      const progress = Object.fromEntries(PROGRESS_KEYS.map((key) => [key, sourcePerson[key]]));
      return { ...person, ...progress };
    }),
  };
}
