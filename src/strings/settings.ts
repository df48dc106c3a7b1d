import { formatCount, formatPeople } from './plurals';

export const settings = {
  title: 'Settings',
  haptics: 'Haptics',
  hapticsDetail: 'A light tap when you answer',
  privacyTitle: 'Everything stays on this phone',
  privacyMessage:
    'Faces and names are read and stored on this device. There is no account, no tracking and no ads, and nothing is sent anywhere.',
  backupMessage:
    'Decks are not backed up, and they don’t move to a new phone. Keep your PDFs if you may need them again.',
  deleteAll: 'Delete all data',
  formatTotals: (deckCount: number, personCount: number) =>
    `${formatCount(deckCount, 'deck')} · ${formatPeople(personCount)}`,
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'This deletes every deck, with its names, photos and progress, and resets your settings. There is no backup.',
  deleteAllConfirm: 'Delete everything',
  creditsTitle: 'Credits',
  credits: [
    'Inter typeface by Rasmus Andersson, SIL Open Font License 1.1.',
    'Sample portraits from Open Peeps by Pablo Stanley, CC0, made with DiceBear.',
    'Feather icons by Cole Bemis, MIT License.',
  ],
  formatVersion: (version: string) => `Byname ${version}`,
};
