import type { Person } from '@/domain/entities/person';
import { getDeckDirectory } from '@/domain/repositories/DeckStore';

/** A file name, without a separator, an escape sequence or a leading dot. */
const FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

export function collectImagePaths(people: Person[]): Set<string> {
  return new Set(people.flatMap((person) => [person.originalImagePath, person.thumbnailPath]));
}

export function hasImagesInsideDeck(person: Person, deckId: string): boolean {
  const prefix = `${getDeckDirectory(deckId)}/`;
  return isFileUnder(prefix, person.originalImagePath) && isFileUnder(prefix, person.thumbnailPath);
}

function isFileUnder(prefix: string, path: string): boolean {
  return path.startsWith(prefix) && FILE_NAME_PATTERN.test(path.slice(prefix.length));
}

/** Compares by index, which allocates nothing. Reordered people count as different. */
export function haveSameImages(people: Person[], otherPeople: Person[]): boolean {
  return (
    people.length === otherPeople.length &&
    people.every(
      (person, index) =>
        person.originalImagePath === otherPeople[index]?.originalImagePath &&
        person.thumbnailPath === otherPeople[index].thumbnailPath,
    )
  );
}
