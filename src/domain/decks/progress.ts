import type { DeckRecord } from '../entities/deck';
import { INITIAL_PROGRESS, type Person, type PersonProgress } from '../entities/person';

export const KNOWN_BOX = 3;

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

/** Returns `target` with the study progress of `source`. Names, photos and membership stay. */
export function copyProgress(source: DeckRecord, target: DeckRecord): DeckRecord {
  const sourcePeopleById = new Map(source.people.map((person) => [person.id, person]));
  const { cardCounter, lastStudiedAt } = source.deck;
  return {
    deck: { ...target.deck, cardCounter, lastStudiedAt },
    people: target.people.map((person) => {
      const sourcePerson = sourcePeopleById.get(person.id) ?? person;
      return sourcePerson === person ? person : { ...person, ...pickProgress(sourcePerson) };
    }),
  };
}

function pickProgress(person: Person): PersonProgress {
  return {
    introducedAt: person.introducedAt,
    isIntroductionPending: person.isIntroductionPending,
    box: person.box,
    correctStreak: person.correctStreak,
    everKnown: person.everKnown,
    lastShownAt: person.lastShownAt,
    pendingQuizAt: person.pendingQuizAt,
  };
}
