import { collapseWhitespace, foldText } from '@/utils/text';

import type { Person } from '../entities/person';

/** `ambiguous`: the name is in the deck, but more than one person or roster entry has it. */
export type MatchStatus = 'new' | 'existing' | 'ambiguous';

type RosterMatch = {
  /** One status per roster entry, in order. */
  statuses: MatchStatus[];
  /** Imported people, not yet excluded, whom no roster entry names. */
  unlistedPeople: Person[];
};

/**
 * Compares a newer roster with a deck. Each roster entry is given as the forms of its name. A
 * person matches by their current name or by the name that they were imported with.
 */
export function matchRoster(rosterNames: string[][], people: Person[]): RosterMatch {
  const peopleByName = indexPeopleByName(people);
  const matchesByEntry = rosterNames.map((names) => [
    ...new Set(names.flatMap((name) => peopleByName.get(getNameKey(name)) ?? [])),
  ]);

  const entryCountByPerson = new Map<Person, number>();
  for (const person of matchesByEntry.flat()) {
    entryCountByPerson.set(person, (entryCountByPerson.get(person) ?? 0) + 1);
  }

  return {
    statuses: matchesByEntry.map(([person, otherPerson]) => {
      if (!person) return 'new';
      return !otherPerson && entryCountByPerson.get(person) === 1 ? 'existing' : 'ambiguous';
    }),
    unlistedPeople: people.filter(
      (person) =>
        person.importedName !== null && !person.excluded && !entryCountByPerson.has(person),
    ),
  };
}

function indexPeopleByName(people: Person[]): Map<string, Person[]> {
  const peopleByName = new Map<string, Person[]>();
  for (const person of people) {
    for (const key of new Set([person.name, person.importedName ?? person.name].map(getNameKey))) {
      peopleByName.set(key, [...(peopleByName.get(key) ?? []), person]);
    }
  }
  return peopleByName;
}

function getNameKey(name: string): string {
  return foldText(collapseWhitespace(name));
}
