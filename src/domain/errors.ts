export type ImportFailure =
  | { code: 'not_pdf' | 'encrypted' | 'unreadable' | 'no_faces' | 'low_storage' }
  | { code: 'too_large'; byteCount: number }
  | { code: 'too_many_pages'; pageCount: number };

/** A PDF cannot be imported, for a cause that the user can act on. */
export class PdfImportError extends Error {
  constructor(
    readonly failure: ImportFailure,
    options?: ErrorOptions,
  ) {
    super(`PDF import failed: ${JSON.stringify(failure)}`, options);
    this.name = 'PdfImportError';
  }
}

/** A save was refused before any write. */
export class LowStorageError extends Error {
  constructor(requiredBytes: number, freeBytes: number) {
    super(`Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`);
    this.name = 'LowStorageError';
  }
}

/** A change was refused because the deck would exceed `MAX_PEOPLE_PER_DECK`. */
export class DeckFullError extends Error {
  constructor(personCount: number) {
    super(`Deck size exceeds the limit: personCount=${personCount}`);
    this.name = 'DeckFullError';
  }
}

/** The user denied the camera permission. */
export class CameraPermissionError extends Error {
  constructor() {
    super('Camera permission is denied');
    this.name = 'CameraPermissionError';
  }
}
