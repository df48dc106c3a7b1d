import {
  answerCards,
  dragCard,
  scrollToEnd,
  selectFilter,
  type Step,
  typeInto,
  waitForText,
} from './steps';

export type ScreenState = { scenario: string; path?: string; steps?: Step[] };

const BIOLOGY = '/decks/biology';
const STUDY = `${BIOLOGY}/study`;
const ADD_PERSON = `${BIOLOGY}/people/new`;
const EDIT_PERSON = `${BIOLOGY}/people/biology-0`;

const OPEN_REVIEW: Step[] = ['Import PDF', waitForText(/^Save deck/)];
const OPEN_UPDATE: Step[] = ['More actions', 'Update from PDF', waitForText(/^Update deck/)];
const MEET_FIRST_THREE: Step[] = ['Got it', 'Got it', 'Got it'];

const IMPORT_FAILURES = [
  'not-pdf',
  'encrypted',
  'unreadable',
  'too-large',
  'too-many-pages',
  'no-faces',
  'import-low-storage',
].map((scenario): [string, ScreenState] => [
  `import-failure-${scenario}`,
  { scenario, steps: ['Import PDF', waitForText('Choose another PDF')] },
]);

/** Every screen and state, by the name of its screenshot. `docs/dev-entry.md` lists the scenarios. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'decks-empty': { scenario: 'empty' },
  decks: { scenario: 'decks' },
  'decks-long-names': { scenario: 'edge-cases' },
  'decks-loading': { scenario: 'loading' },
  'decks-load-failure': { scenario: 'load-failure' },
  'decks-damaged': { scenario: 'damaged', steps: [waitForText('Decks'), scrollToEnd] },
  'decks-menu': { scenario: 'decks', steps: [/^Actions for/] },
  'decks-rename': { scenario: 'decks', steps: [/^Actions for/, 'Rename'] },
  'decks-delete': { scenario: 'decks', steps: [/^Actions for/, 'Delete deck'] },
  'deck-reset-failure': {
    scenario: 'save-failure',
    path: BIOLOGY,
    steps: ['Reset progress', 'Reset'],
  },
  'decks-new-invalid': { scenario: 'empty', steps: ['New empty deck', 'Create deck'] },
  'decks-sample-progress': {
    scenario: 'save-slow',
    steps: ['Add sample deck', waitForText(/^Saving/)],
  },
  'decks-sample-failure': {
    scenario: 'low-storage',
    steps: ['Add sample deck', waitForText('Try again')],
  },
  'decks-interrupted-photo': { scenario: 'interrupted-photo' },

  'import-progress': { scenario: 'import-slow', steps: ['Import PDF', waitForText('Page 2 of 3')] },
  ...Object.fromEntries(IMPORT_FAILURES),

  review: { scenario: 'review', steps: OPEN_REVIEW },
  'review-end': { scenario: 'review', steps: [...OPEN_REVIEW, scrollToEnd] },
  'review-to-check': { scenario: 'review', steps: [...OPEN_REVIEW, selectFilter(/^To check/)] },
  'review-left-out': { scenario: 'review', steps: [...OPEN_REVIEW, selectFilter(/^Left out/)] },
  'review-empty-filter': { scenario: 'empty', steps: [...OPEN_REVIEW, selectFilter(/^Left out/)] },
  'review-menu': { scenario: 'review', steps: [...OPEN_REVIEW, 'More actions'] },
  'review-choose-page': {
    scenario: 'review',
    steps: [...OPEN_REVIEW, 'More actions', 'Add a missed person'],
  },
  'review-show-on-page': {
    scenario: 'review',
    steps: [...OPEN_REVIEW, selectFilter(/^To check/), /^Show on page/],
  },
  'review-missing': { scenario: 'review', steps: [...OPEN_REVIEW, /without a face/] },
  'review-mark-photo': {
    scenario: 'review',
    steps: [...OPEN_REVIEW, /without a face/, 'Page 3', waitForText('Done')],
  },
  'review-nameless': {
    scenario: 'review',
    steps: [...OPEN_REVIEW, typeInto('Name of face 1', ''), /^Save deck/],
  },
  'review-over-limit': { scenario: 'import-520', steps: [...OPEN_REVIEW, /^Save deck/] },
  'review-save-failure': {
    scenario: 'low-storage',
    steps: [...OPEN_REVIEW, /^Save deck/, waitForText(/low on storage/)],
  },
  'review-saving': {
    scenario: 'save-slow',
    steps: [...OPEN_REVIEW, /^Save deck/, waitForText(/^Saving/)],
  },
  'review-discard': { scenario: 'review', steps: [...OPEN_REVIEW, 'Close'] },
  'review-update': { scenario: 'decks', path: BIOLOGY, steps: OPEN_UPDATE },
  'review-update-unlisted': {
    scenario: 'decks',
    path: BIOLOGY,
    steps: [...OPEN_UPDATE, /no longer listed/],
  },

  crop: { scenario: 'edge-cases', path: '/decks/photos/people/photos-2', steps: ['Crop photo'] },
  'crop-reset': {
    scenario: 'edge-cases',
    path: '/decks/photos/people/photos-0',
    steps: ['Crop photo', 'Reset to original'],
  },
  'crop-missing-image': {
    scenario: 'edge-cases',
    path: '/decks/photos/people/photos-4',
    steps: ['Crop photo'],
  },

  deck: { scenario: 'decks', path: BIOLOGY },
  'deck-end': { scenario: 'decks', path: BIOLOGY, steps: [waitForText('Study'), scrollToEnd] },
  'deck-menu': { scenario: 'decks', path: BIOLOGY, steps: ['More actions'] },
  'deck-search': { scenario: 'decks', path: BIOLOGY, steps: [typeInto('Search people', 'ma')] },
  'deck-search-empty': {
    scenario: 'decks',
    path: BIOLOGY,
    steps: [typeInto('Search people', 'zzz')],
  },
  'deck-empty': { scenario: 'edge-cases', path: '/decks/empty' },
  'deck-long-names': { scenario: 'edge-cases', path: '/decks/names' },
  'deck-photos': { scenario: 'edge-cases', path: '/decks/photos' },
  'deck-deleted': { scenario: 'decks', path: '/decks/deleted' },
  'deck-damaged': { scenario: 'damaged', path: '/decks/corrupt' },

  'person-add': { scenario: 'decks', path: ADD_PERSON },
  'person-add-photo': { scenario: 'decks', path: ADD_PERSON, steps: ['Library'] },
  'person-add-invalid': { scenario: 'decks', path: ADD_PERSON, steps: ['Save'] },
  'person-add-camera-denied': { scenario: 'camera-denied', path: ADD_PERSON, steps: ['Camera'] },
  'person-add-deck-full': { scenario: 'full-deck', path: '/decks/full/people/new' },
  'person-edit': { scenario: 'decks', path: EDIT_PERSON },
  'person-edit-learn-next': {
    scenario: 'decks',
    path: `${BIOLOGY}/people/biology-30`,
    steps: [waitForText('Save'), scrollToEnd],
  },
  'person-edit-long-name': { scenario: 'edge-cases', path: '/decks/names/people/names-0' },
  'person-edit-discard': {
    scenario: 'decks',
    path: EDIT_PERSON,
    steps: [typeInto('Name', 'Anya'), 'Back'],
  },
  'person-edit-save-failure': {
    scenario: 'save-failure',
    path: EDIT_PERSON,
    steps: [typeInto('Name', 'Anya'), 'Save'],
  },
  'person-delete': { scenario: 'decks', path: EDIT_PERSON, steps: ['Delete person'] },
  'person-deleted': { scenario: 'decks', path: `${BIOLOGY}/people/deleted` },

  'study-introduction': { scenario: 'decks', path: STUDY, steps: ['Add Face'] },
  'study-question': { scenario: 'decks', path: STUDY },
  'study-revealed': {
    scenario: 'decks',
    path: STUDY,
    steps: [...answerCards(['Right']), 'Show name'],
  },
  'study-swipe-right': { scenario: 'decks', path: STUDY, steps: ['Show name', dragCard(110)] },
  'study-swipe-left': { scenario: 'decks', path: STUDY, steps: ['Show name', dragCard(-110)] },
  'study-long-name': { scenario: 'edge-cases', path: '/decks/names/study', steps: ['Show name'] },
  'study-add-face-suggested': {
    scenario: 'decks',
    path: '/decks/sample/study',
    steps: [...MEET_FIRST_THREE, ...answerCards(Array(10).fill('Right'))],
  },
  'study-summary': {
    scenario: 'decks',
    path: BIOLOGY,
    steps: ['Study', ...answerCards(['Right', 'Wrong', 'Right', 'Wrong', 'Wrong']), 'Close'],
  },
  'study-check': { scenario: 'decks', path: BIOLOGY, steps: ['More actions', 'Check everyone'] },
  'study-check-empty': {
    scenario: 'decks',
    path: '/decks/sample',
    steps: ['More actions', 'Check everyone'],
  },
  'study-empty': { scenario: 'edge-cases', path: '/decks/excluded/study' },
  'study-save-failure': { scenario: 'save-failure', path: STUDY, steps: answerCards(['Right']) },

  settings: { scenario: 'decks', path: '/settings' },
  'settings-delete-all': { scenario: 'decks', path: '/settings', steps: ['Delete all data'] },
  crash: { scenario: 'crash', path: STUDY },
  'unknown-link': { scenario: 'empty', path: '/unknown' },
};
