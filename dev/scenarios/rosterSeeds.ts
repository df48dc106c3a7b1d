import { BIOLOGY_DECK, listPeople } from './deckSeeds';
import { getPersonName } from './portraits';

/** One cell of the PDF that a scenario's picker returns. */
export type RosterEntry = {
  personIndex: number;
  /** Null for a face without a caption. */
  printedName: string | null;
  /** The photo is drawn, but the face service does not report it. */
  isFaceUndetected?: boolean;
  isLowConfidence?: boolean;
};

export function listRosterEntries(firstIndex: number, count: number): RosterEntry[] {
  return listPeople(firstIndex, count).map(toRosterEntry);
}

function toRosterEntry({ personIndex }: { personIndex: number }): RosterEntry {
  return { personIndex, printedName: getPersonName(personIndex) };
}

/** The `biology` deck without its last two people, and with three new ones. */
export const UPDATED_BIOLOGY_ROSTER: RosterEntry[] = [
  ...BIOLOGY_DECK.people.slice(0, -2).map(toRosterEntry),
  ...listRosterEntries(35, 3),
];

const FLAWS_BY_POSITION: Record<number, Partial<RosterEntry>> = {
  1: { isLowConfidence: true },
  3: { printedName: null },
  7: { isFaceUndetected: true },
  15: { isLowConfidence: true },
  19: { isFaceUndetected: true },
};

/** Three pages, with names printed as "OKAFOR, Ada". */
export const FLAWED_ROSTER: RosterEntry[] = listPeople(3, 36).map(({ personIndex }, position) => {
  const [givenName, familyName = ''] = getPersonName(personIndex).split(' ');
  const printedName = `${familyName.toUpperCase()}, ${givenName}`;
  return { personIndex, printedName, ...FLAWS_BY_POSITION[position] };
});
