import { MAX_PEOPLE_PER_DECK } from '@/constants/limits';
import type { DeckRecord } from '@/domain/entities/deck';
import { type Person, personSchema } from '@/domain/entities/person';
import { DeckFullError } from '@/domain/errors';
import type { ImageCopy } from '@/domain/repositories/DeckStore';

import { validateDeck } from './deckFormat';
import { collectImagePaths } from './imagePaths';

const PERSON_FIELD_NAMES = personSchema.keyof().options;

/**
 * Throws if `record` is too large or would be unreadable at the next launch. People who equal their
 * entry in `previousPeople` are not validated again, so an answer validates one person.
 */
export function validateChange(deckId: string, previousPeople: Person[], record: DeckRecord): void {
  const { deck, people } = record;
  if (people.length > previousPeople.length) {
    if (people.length > MAX_PEOPLE_PER_DECK) throw new DeckFullError(people.length);
    if (new Set(people.map((person) => person.id)).size < people.length) {
      throw new Error(`Duplicate person id: deckId=${deckId}`);
    }
  }
  const changedPeople = people.filter(
    (person, index) => !isUnchanged(person, previousPeople[index]),
  );
  validateDeck(deckId, { deck, people: changedPeople });
}

function isUnchanged(person: Person, previousPerson: Person | undefined): boolean {
  return (
    person === previousPerson ||
    PERSON_FIELD_NAMES.every((fieldName) => person[fieldName] === previousPerson?.[fieldName])
  );
}

/** Returns one copy for each image that `people` uses and `previousPeople` does not. */
export function selectRequiredCopies(
  previousPeople: Person[],
  people: Person[],
  imageCopies: ImageCopy[],
): ImageCopy[] {
  const storedPaths = collectImagePaths(previousPeople);
  const copiesByPath = new Map(imageCopies.map((imageCopy) => [imageCopy.path, imageCopy]));

  return [...collectImagePaths(people)]
    .filter((path) => !storedPaths.has(path))
    .map((path) => {
      const imageCopy = copiesByPath.get(path);
      if (!imageCopy) throw new Error(`New image has no entry in imageCopies: path=${path}`);
      return imageCopy;
    });
}
