import { foldText } from '@/utils/text';

import type { Person } from '../entities/person';

/** Keeps the people whose name or note contains every word of `query`, ignoring case and accents. */
export function searchPeople(people: Person[], query: string): Person[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return people;
  return people.filter((person) => {
    const text = foldText(`${person.name} ${person.note}`);
    return terms.every((term) => text.includes(term));
  });
}
