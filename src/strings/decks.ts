import { formatPeople } from './plurals';

export const decks = {
  title: 'Decks',
  importPdf: 'Import PDF',
  newDeck: 'New empty deck',
  addSample: 'Add sample deck',
  sampleName: 'Sample deck',
  addingSample: 'Adding the sample deck',
  sampleFailedTitle: 'Sample deck not added',
  welcomeTitle: 'Know everyone by name',
  welcomeMessage:
    'Import a PDF of headshots and get a flashcard for every face. Nothing leaves this phone.',
  keepGoing: 'Keep going',
  formatKeepGoing: (deckName: string, knownCount: number, includedCount: number) =>
    `${deckName} · ${knownCount} of ${includedCount} known`,
  formatCounts: (personCount: number, inPlayCount: number) =>
    `${formatPeople(personCount)} · ${inPlayCount} in play`,
  formatActionsLabel: (deckName: string) => `Actions for ${deckName}`,
  neverStudied: 'Not studied yet',
  studiedToday: 'Studied today',
  studiedYesterday: 'Studied yesterday',
  formatStudiedDaysAgo: (dayCount: number) => `Studied ${dayCount} days ago`,
  formatStudiedOn: (date: string) => `Studied ${date}`,
  nameLabel: 'Deck name',
  namePlaceholder: 'A class, a team, an event',
  nameRequired: 'Give the deck a name.',
  newDeckTitle: 'New deck',
  create: 'Create deck',
  rename: 'Rename',
  renameTitle: 'Rename deck',
  delete: 'Delete deck',
  formatDeleteTitle: (deckName: string) => `Delete “${deckName}”?`,
  formatDeleteMessage: (personCount: number) =>
    personCount === 0
      ? 'This deck is empty, so nothing else is deleted.'
      : `This deletes ${formatPeople(personCount)}, with photos and progress. It can’t be undone.`,
  loadFailed: {
    title: 'Couldn’t open your decks',
    message: 'Nothing was deleted. Try again, or restart your phone.',
  },
  damaged: {
    unreadable: {
      title: 'Damaged deck',
      message: 'Byname can’t read this deck. It stays here with its photos until you delete it.',
    },
    newer_version: {
      title: 'Deck from a newer Byname',
      message: 'Update Byname to open this deck. It stays here with its photos.',
    },
    deleteTitle: 'Delete this deck?',
    deleteMessage: 'This deletes its names, photos and progress. It can’t be undone.',
  },
};
