import { MAX_PEOPLE_PER_DECK } from '@/constants/limits';

import { formatPeople } from './plurals';

export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  ok: 'OK',
  delete: 'Delete',
  tryAgain: 'Try again',
  moreActions: 'More actions',
  dismissSheet: 'Dismiss',
  loading: 'Loading',
  goToDecks: 'Go to decks',
  photoMissing: 'Photo missing',
  formatPeople,
  formatSaving: (percent: number) => `Saving… ${percent}%`,
  formatTooLong: (maxLength: number) => `Use ${maxLength} characters or fewer.`,
  discard: {
    title: 'Discard changes?',
    message: 'What you changed here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  saveErrors: {
    lowStorage: 'This phone is low on storage, so nothing was saved. Free up space and try again.',
    deckFull: `A deck holds up to ${MAX_PEOPLE_PER_DECK} people. Delete someone or use another deck.`,
    unknown: 'That couldn’t be saved, and nothing was changed. Try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved decks are safe. Try again, or close Byname and reopen it.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'That link doesn’t lead anywhere in Byname.',
  },
};
