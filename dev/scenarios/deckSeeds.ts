import { MAX_PEOPLE_PER_DECK } from '@/constants/limits';
import type { Size } from '@/domain/entities/geometry';
import { MAX_BOX, type Person } from '@/domain/entities/person';
import { SAMPLE_PEOPLE } from '@/features/decks/samplePeople';

export type PersonSeed = Partial<Pick<Person, 'name' | 'note' | 'excluded'>> & {
  /** Selects the portrait and the default name. */
  personIndex: number;
  /** A person without a box is not yet introduced. */
  box?: number;
  imageSize?: Size;
  isCropped?: boolean;
  isImageMissing?: boolean;
};

export type DeckSeed = {
  id: string;
  name: string;
  people: PersonSeed[];
  studiedDaysAgo?: number;
  isSample?: boolean;
  sourceFileName?: string;
};

const PORTRAIT_SIZE: Size = { width: 900, height: 1350 };
export const LANDSCAPE_SIZE: Size = { width: 1350, height: 900 };

/** Returns `count` consecutive people, of whom the first `boxes.length` are in play. */
export function listPeople(firstIndex: number, count: number, boxes: number[] = []): PersonSeed[] {
  return Array.from({ length: count }, (_, offset) => ({
    personIndex: firstIndex + offset,
    box: boxes[offset],
  }));
}

function listMixedBoxes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index % (MAX_BOX + 1));
}

export const BIOLOGY_DECK: DeckSeed = {
  id: 'biology',
  name: 'Biology 101',
  sourceFileName: 'Biology 101 roster.pdf',
  studiedDaysAgo: 0,
  people: [
    { personIndex: 3, box: 5, note: 'Front row, captain of the debate team' },
    ...listPeople(4, 3, [3, 2, 1]),
    { personIndex: 7, excluded: true },
    ...listPeople(8, 27, [4, 0, 3, 5, 2, 3, 4, 1, 3, 4, 5, 0, 3, 4]),
  ],
};

export const EVERYDAY_DECKS: DeckSeed[] = [
  BIOLOGY_DECK,
  {
    id: 'cast',
    name: 'Spring cast',
    sourceFileName: 'Spring cast.pdf',
    studiedDaysAgo: 3,
    people: listPeople(31, 14, [5, 4, 5, 3, 4, 2, 5, 3, 4, 4, 1, 3, 5, 3]),
  },
  {
    id: 'sample',
    name: 'Sample deck',
    isSample: true,
    people: listPeople(0, SAMPLE_PEOPLE.length),
  },
];

export const EDGE_CASE_DECKS: DeckSeed[] = [
  {
    id: 'names',
    name: 'International Symposium on Marine Biodiversity, Lisbon, 2027',
    studiedDaysAgo: 1,
    people: [
      {
        personIndex: 18,
        box: 0,
        name: 'María de los Ángeles Fernández-Villaverde y Álvarez de Toledo Montenegro-Quiroga',
        note: 'Chairs the deep-sea working group. We met at the poster session and talked about cold-water corals for over half an hour',
      },
      {
        personIndex: 7,
        name: 'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwarengewissenhaftschaferswesse',
      },
      { personIndex: 8, name: '山田 花子' },
      { personIndex: 25, name: 'محمد عبد الرحمن الخطيب' },
      { personIndex: 23, name: 'Sam "Sparky" O’Neil 🎸👩🏽‍🎤' },
      { personIndex: 14, name: 'Q' },
    ],
  },
  {
    id: 'photos',
    name: 'Photos',
    studiedDaysAgo: 40,
    people: [
      { personIndex: 0, box: 3, imageSize: PORTRAIT_SIZE, isCropped: true },
      { personIndex: 1, box: 2, imageSize: PORTRAIT_SIZE },
      { personIndex: 2, box: 1, imageSize: LANDSCAPE_SIZE, isCropped: true },
      { personIndex: 3, box: 4, imageSize: LANDSCAPE_SIZE },
      { personIndex: 4, box: 0, isImageMissing: true },
    ],
  },
  { id: 'empty', name: 'New starters', people: [] },
  {
    id: 'excluded',
    name: 'Last year’s choir',
    studiedDaysAgo: 400,
    people: listPeople(10, 4, [5, 3]).map((person) => ({ ...person, excluded: true })),
  },
];

export const FULL_DECK: DeckSeed = {
  id: 'full',
  name: 'Annual conference',
  studiedDaysAgo: 0,
  people: listPeople(0, MAX_PEOPLE_PER_DECK, listMixedBoxes(120)),
};

/** Everyone is in play, which is the most work for the scheduler. */
export function listScaleDecks(deckCount: number, personCount: number): DeckSeed[] {
  return Array.from({ length: deckCount }, (_, index) => ({
    id: `scale-${index}`,
    name: `Deck ${index + 1}`,
    studiedDaysAgo: index,
    people: listPeople(0, personCount, listMixedBoxes(personCount)),
  }));
}
