import { create } from 'zustand';

import type { ImportFailure } from '@/domain/errors';
import type { PickedPdf } from '@/domain/services/MediaPicker';

export type ImportRequest = {
  pdf: PickedPdf;
  /** The deck to update, or null to create one. */
  targetDeckId: string | null;
};

export type FailedImport = {
  failure: ImportFailure;
  /** Null if the picker itself failed. */
  fileName: string | null;
  targetDeckId: string | null;
};

/** The request is not a route parameter, so that no link can make the app open a file. */
export const useImportRequest = create<{ request: ImportRequest | null }>(() => ({
  request: null,
}));

/** A failure outlives the import screen: it is shown over the screen that started the import. */
export const useFailedImport = create<{ failedImport: FailedImport | null }>(() => ({
  failedImport: null,
}));
