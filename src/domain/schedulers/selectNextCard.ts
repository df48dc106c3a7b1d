import { isInPlay } from '../decks/progress';
import type { DeckRecord } from '../entities/deck';
import type { Person } from '../entities/person';

const WEIGHT_BY_BOX = [8, 5, 3, 2, 1, 0.5];

export type StudyCard = { kind: 'introduction' | 'question'; personId: string };

/** Returns null if nobody is in play. `randomNumber` is in [0, 1). */
export function selectNextCard(
  { deck, people }: DeckRecord,
  previousPersonId: string | null,
  randomNumber: number,
): StudyCard | null {
  const peopleInPlay = people.filter(isInPlay);
  const [newPerson] = peopleInPlay
    .filter((person) => person.isIntroductionPending)
    .sort(compareByQuizOrder);
  if (newPerson) return { kind: 'introduction', personId: newPerson.id };

  const otherPeople = peopleInPlay.filter((person) => person.id !== previousPersonId);
  const person = selectQuestion(otherPeople, deck.cardCounter, randomNumber) ?? peopleInPlay[0];
  return person ? { kind: 'question', personId: person.id } : null;
}

function selectQuestion(
  people: Person[],
  cardCounter: number,
  randomNumber: number,
): Person | undefined {
  const scheduledPeople = people
    .filter((person) => person.pendingQuizAt !== null)
    .sort(compareByQuizOrder);
  const duePerson = scheduledPeople.find((person) => (person.pendingQuizAt ?? 0) <= cardCounter);
  const unscheduledPeople = people.filter((person) => person.pendingQuizAt === null);

  // A quiz comes before its `pendingQuizAt` only if nobody else can be shown.
  return duePerson ?? drawByWeight(unscheduledPeople, randomNumber) ?? scheduledPeople[0];
}

/** People who were never quizzed come first, then the least recently shown. */
function compareByQuizOrder(left: Person, right: Person): number {
  return (
    (left.lastShownAt ?? -1) - (right.lastShownAt ?? -1) ||
    (left.pendingQuizAt ?? -1) - (right.pendingQuizAt ?? -1) ||
    left.sortIndex - right.sortIndex
  );
}

function drawByWeight(people: Person[], randomNumber: number): Person | undefined {
  const totalWeight = people.reduce((sum, person) => sum + getWeight(person), 0);
  let remainingWeight = randomNumber * totalWeight;
  for (const person of people) {
    remainingWeight -= getWeight(person);
    if (remainingWeight < 0) return person;
  }
  return people.at(-1);
}

function getWeight(person: Person): number {
  return WEIGHT_BY_BOX[person.box] ?? 0;
}
