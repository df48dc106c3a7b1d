import { BADGE_CONFIDENCE_THRESHOLD, MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { collapseWhitespace } from '@/utils/text';

import type { MatchStatus } from '../decks/matchRoster';
import type { Rect } from '../entities/geometry';
import type { PhotoDraft } from '../entities/photoDraft';
import type { ImportCandidate } from '../entities/rosterImport';

/** A candidate with the user's corrections. */
export type ReviewEntry = {
  pageIndex: number;
  /** The face and its caption on the page. */
  faceRect: Rect;
  captionRect: Rect | null;
  spokenName: string;
  printedName: string;
  /** What the user typed, or null while the name is as it was read. */
  editedName: string | null;
  /** The reading is doubtful, and the user has neither edited nor confirmed it. */
  isDoubtful: boolean;
  included: boolean;
  matchStatus: MatchStatus;
  photo: PhotoDraft;
};

export type ReviewFilter = 'all' | 'added' | 'toCheck' | 'leftOut';

export const FILTER_PREDICATES: Record<ReviewFilter, (entry: ReviewEntry) => boolean> = {
  all: () => true,
  added: isSaved,
  toCheck: needsCheck,
  leftOut: (entry) => !entry.included && entry.matchStatus !== 'existing',
};

export function createEntry(candidate: ImportCandidate): ReviewEntry {
  return {
    pageIndex: candidate.pageIndex,
    faceRect: candidate.faceRect,
    captionRect: candidate.captionRect,
    spokenName: candidate.nameText,
    printedName: candidate.printedName,
    editedName: null,
    isDoubtful: candidate.nameText !== '' && candidate.confidence < BADGE_CONFIDENCE_THRESHOLD,
    included: candidate.included,
    matchStatus: 'new',
    photo: {
      originalUri: candidate.imagePath,
      originalSize: candidate.imageSize,
      storedOriginalPath: null,
      crop: candidate.crop,
      thumbnailUri: candidate.thumbnailPath,
    },
  };
}

export function getEntryName(entry: ReviewEntry, showsPrintedNames: boolean): string {
  return entry.editedName ?? (showsPrintedNames ? entry.printedName : entry.spokenName);
}

/** Typing a name includes an entry that had none. */
export function renameEntry(entry: ReviewEntry, name: string): ReviewEntry {
  return {
    ...entry,
    editedName: [...name].slice(0, MAX_PERSON_NAME_LENGTH).join(''),
    isDoubtful: false,
    included: entry.included || (!hasName(entry) && collapseWhitespace(name) !== ''),
  };
}

/** The forms of the name by which a person in the deck is recognized. */
export function getMatchNames(entry: ReviewEntry): string[] {
  return entry.editedName === null ? [entry.spokenName, entry.printedName] : [entry.editedName];
}

export function needsCheck(entry: ReviewEntry): boolean {
  return entry.matchStatus === 'ambiguous' || (entry.matchStatus === 'new' && entry.isDoubtful);
}

/** True if Save creates a person from the entry. */
export function isSaved(entry: ReviewEntry): boolean {
  return entry.included && entry.matchStatus !== 'existing' && hasName(entry);
}

export function isIncludedWithoutName(entry: ReviewEntry): boolean {
  return entry.included && !hasName(entry);
}

function hasName(entry: ReviewEntry): boolean {
  return (entry.editedName ?? entry.spokenName).trim() !== '';
}
