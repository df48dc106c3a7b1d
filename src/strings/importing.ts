import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '@/constants/limits';

import { formatCount } from './plurals';

function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / 1_000_000)} MB`;
}

export const importing = {
  title: 'Importing',
  previewLabel: 'The page that is being read',
  opening: 'Opening the PDF',
  formatFacesFound: (faceCount: number) => `${formatCount(faceCount, 'face')} found`,
  formatPage: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  privacy: 'Read on this phone. Nothing is uploaded.',
  defaultDeckName: 'Imported deck',
  chooseAnother: 'Choose another PDF',
  addManually: 'Add people manually',
  failureTitles: {
    not_pdf: 'That isn’t a PDF',
    encrypted: 'This PDF has a password',
    unreadable: 'This PDF can’t be read',
    too_large: 'This PDF is too large',
    too_many_pages: 'This PDF has too many pages',
    no_faces: 'No faces found',
    low_storage: 'Not enough storage',
  },
  failureMessages: {
    not_pdf:
      'The file is empty or in another format. Export or print it as a PDF, then import that.',
    encrypted: 'Open it with its password, save a copy without one, and import the copy.',
    unreadable: 'The file is damaged or didn’t finish downloading. Get a fresh copy and try again.',
    no_faces: 'Byname couldn’t find any headshots in this PDF. You can add people yourself.',
    low_storage: 'This phone is too full to read the PDF. Free up space and try again.',
  },
  formatTooLarge: (byteCount: number) =>
    `It is ${formatMegabytes(byteCount)}, and the limit is ${formatMegabytes(MAX_PDF_BYTES)}. Save a smaller copy, or only the pages you need.`,
  formatTooManyPages: (pageCount: number) =>
    `It has ${pageCount} pages, and the limit is ${MAX_PDF_PAGE_COUNT}. Save only the pages you need as a new PDF.`,
};
