import { createStore, type StoreApi } from 'zustand';

import { matchRoster } from '@/domain/decks/matchRoster';
import type { Person } from '@/domain/entities/person';
import type { RosterImport, UnmatchedName } from '@/domain/entities/rosterImport';
import {
  createEntry,
  FILTER_PREDICATES,
  getMatchNames,
  type ReviewEntry,
  type ReviewFilter,
} from '@/domain/review/reviewEntry';

type ReviewState = {
  /** Entries are only appended, so an index identifies one. */
  entries: ReviewEntry[];
  unmatchedNames: UnmatchedName[];
  showsPrintedNames: boolean;
  filter: ReviewFilter;
  /** Fixed when the filter is chosen, so that a cell does not vanish while it is being edited. */
  visibleIndexes: number[];
  /** The entry whose name field takes the keyboard as soon as its cell is on screen. */
  focusIndex: number | null;
  /** Update from PDF: who is no longer listed, and whom of them the user excludes. */
  unlistedPeople: Person[];
  excludedIds: string[];
};

type ReviewActions = {
  changeEntry: (index: number, change: (entry: ReviewEntry) => ReviewEntry) => void;
  addEntry: (entry: ReviewEntry, resolvedName: UnmatchedName | null) => void;
  /** Compares the names with the deck again. It reads every name, so it is not run per keystroke. */
  refreshMatches: () => void;
  selectFilter: (filter: ReviewFilter) => void;
  togglePrintedNames: () => void;
  toggleExclusion: (personId: string) => void;
  requestFocus: (index: number | null) => void;
};

export type ReviewStore = StoreApi<ReviewState & ReviewActions>;

/** Each cell subscribes to its own entry, so a keystroke renders one cell. */
export function createReviewStore(roster: RosterImport, deckPeople: Person[]): ReviewStore {
  const { unmatchedNames } = roster;
  const { entries, unlistedPeople } = applyMatches(
    roster.candidates.map(createEntry),
    unmatchedNames,
    deckPeople,
  );

  return createStore<ReviewState & ReviewActions>((set, get) => ({
    entries,
    unmatchedNames,
    showsPrintedNames: false,
    filter: 'all',
    visibleIndexes: findIndexes(entries, 'all'),
    focusIndex: null,
    unlistedPeople,
    excludedIds: [],

    changeEntry: (index, change) =>
      set((state) => ({
        entries: state.entries.map((entry, entryIndex) =>
          entryIndex === index ? change(entry) : entry,
        ),
      })),
    addEntry: (entry, resolvedName) => {
      set((state) => ({
        entries: [...state.entries, entry],
        unmatchedNames: state.unmatchedNames.filter((name) => name !== resolvedName),
        visibleIndexes: [state.entries.length, ...state.visibleIndexes],
      }));
      get().refreshMatches();
    },
    refreshMatches: () => {
      if (deckPeople.length === 0) return;
      set((state) => applyMatches(state.entries, state.unmatchedNames, deckPeople));
    },
    selectFilter: (filter) =>
      set((state) => ({ filter, visibleIndexes: findIndexes(state.entries, filter) })),
    togglePrintedNames: () => set((state) => ({ showsPrintedNames: !state.showsPrintedNames })),
    toggleExclusion: (personId) =>
      set(({ excludedIds }) => ({
        excludedIds: excludedIds.includes(personId)
          ? excludedIds.filter((id) => id !== personId)
          : [...excludedIds, personId],
      })),
    requestFocus: (focusIndex) => set({ focusIndex }),
  }));
}

function findIndexes(entries: ReviewEntry[], filter: ReviewFilter): number[] {
  return entries.flatMap((entry, index) => (FILTER_PREDICATES[filter](entry) ? [index] : []));
}

/** A name without a face still lists its person. */
function applyMatches(
  entries: ReviewEntry[],
  unmatchedNames: UnmatchedName[],
  deckPeople: Person[],
): Pick<ReviewState, 'entries' | 'unlistedPeople'> {
  if (deckPeople.length === 0) return { entries, unlistedPeople: [] };
  const { statuses, unlistedPeople } = matchRoster(
    [
      ...entries.map(getMatchNames),
      ...unmatchedNames.map((name) => [name.nameText, name.printedName]),
    ],
    deckPeople,
  );
  return {
    unlistedPeople,
    entries: entries.map((entry, index) => {
      const matchStatus = statuses[index] ?? 'new';
      if (matchStatus === entry.matchStatus) return entry;
      // Whether a repeated name is a new person is the user's decision.
      return { ...entry, matchStatus, included: entry.included && matchStatus !== 'ambiguous' };
    }),
  };
}
