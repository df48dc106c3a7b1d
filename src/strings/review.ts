import { MAX_PEOPLE_PER_DECK } from '@/constants/limits';

import { formatCount, formatPeople } from './plurals';

export const review = {
  title: 'Review',
  formatSubtitle: (faceCount: number, pageCount: number) =>
    `${formatCount(faceCount, 'face')} on ${formatCount(pageCount, 'page')}`,
  filters: { all: 'All', toCheck: 'To check', leftOut: 'Left out', added: 'New' },
  emptyFilters: {
    all: 'No faces were found.',
    toCheck: 'No names need checking.',
    leftOut: 'No one is left out.',
    added: 'No one in this PDF is new.',
  },
  namePlaceholder: 'Add a name',
  noName: 'No name found',
  checkName: 'Check name',
  alreadyInDeck: 'Already in deck',
  sameName: 'Same name in deck',
  formatFace: (faceNumber: number) => `face ${faceNumber}`,
  formatNameLabel: (faceNumber: number) => `Name of face ${faceNumber}`,
  formatIncludeLabel: (subject: string) => `Include ${subject}`,
  formatCropLabel: (subject: string) => `Crop photo of ${subject}`,
  formatShowOnPageLabel: (subject: string) => `Show on page: ${subject}`,
  formatPageNumber: (pageIndex: number) => `Page ${pageIndex + 1}`,
  pageExcerptLabel: 'The photo and its caption on the page',
  pageFailed: 'This page couldn’t be shown. You can add people from the deck after saving.',
  confirmName: 'Name is right',
  editName: 'Edit name',
  menuTitle: 'Review options',
  printedNames: 'Names as printed',
  printedNamesDetail: 'Keeps the PDF’s order and capitals. Names you edited stay as they are.',
  addMissed: 'Add a missed person',
  addMissedDetail: 'Mark their photo on the page',
  choosePage: 'Which page are they on?',
  formatSave: (personCount: number) =>
    personCount === 0 ? 'Save deck' : `Save deck · ${formatPeople(personCount)}`,
  formatUpdate: (personCount: number) =>
    personCount === 0 ? 'Update deck' : `Update deck · ${personCount} new`,
  missing: {
    title: 'Not found in the PDF',
    message: 'Choose one, then put the square on the person’s photo.',
    formatNames: (nameCount: number) => `${formatCount(nameCount, 'name')} without a face`,
    formatPages: (pageNumbers: number[]) =>
      pageNumbers.length > 3
        ? `${pageNumbers.length} pages couldn’t be read`
        : `${pageNumbers.length === 1 ? 'Page' : 'Pages'} ${pageNumbers.join(', ')} couldn’t be read`,
    pageDetail: 'Couldn’t be read',
    placeTitle: 'Mark the photo',
  },
  unlisted: {
    formatNotice: (personCount: number) => `${formatPeople(personCount)} no longer listed`,
    formatExcluded: (personCount: number) => `${personCount} to exclude`,
    title: 'No longer listed',
    message: 'They stay in study unless you exclude them. Their progress is kept either way.',
    formatExcludeLabel: (name: string) => `Exclude ${name}`,
    stays: 'Stays in study',
    willBeExcluded: 'Will be excluded',
  },
  nameless: {
    formatTitle: (count: number) => `${formatCount(count, 'face has', 'faces have')} no name`,
    formatMessage: (count: number) =>
      `${formatPeople(count)} will be left out unless you add ${count === 1 ? 'a name' : 'names'}.`,
    confirm: 'Save without them',
    cancel: 'Add names',
  },
  overLimit: {
    title: 'Too many people for one deck',
    formatMessage: (excessCount: number) =>
      `A deck holds up to ${MAX_PEOPLE_PER_DECK} people. Leave out ${formatPeople(excessCount)} to save.`,
  },
  discard: {
    title: 'Discard this import?',
    message: 'These faces and your corrections haven’t been saved.',
    cancel: 'Keep reviewing',
  },
};
