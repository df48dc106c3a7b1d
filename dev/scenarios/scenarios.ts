import { CameraPermissionError, PdfImportError } from '@/domain/errors';
import type { DeviceStorage } from '@/domain/services/DeviceStorage';
import type { MediaPicker } from '@/domain/services/MediaPicker';
import type { PageRenderer } from '@/domain/services/PageRenderer';
import { SAMPLE_PEOPLE } from '@/features/decks/samplePeople';
import { getDeckKey, SCHEMA_VERSION } from '@/infrastructure/stores/storageLayout';

import type { PageFault } from './createRosterEngines';
import {
  BIOLOGY_DECK,
  type DeckSeed,
  EDGE_CASE_DECKS,
  EVERYDAY_DECKS,
  FULL_DECK,
  listScaleDecks,
} from './deckSeeds';
import { FLAWED_ROSTER, listRosterEntries, type RosterEntry } from './rosterSeeds';

export type Scenario = {
  decks?: DeckSeed[];
  /** Values by key, written past the stores. */
  rawRecords?: Record<string, string>;
  /** The content of the picked PDF. The default is `UPDATED_BIOLOGY_ROSTER`. */
  roster?: RosterEntry[];
  pageFault?: PageFault;
  hasInterruptedPhoto?: boolean;
  /** Replaces methods, after seeding, for the two stores. */
  storeStorage?: Partial<DeviceStorage>;
  /** Replaces methods, after seeding, for the screens and the importer. */
  storage?: Partial<DeviceStorage>;
  pageRenderer?: Partial<PageRenderer>;
  mediaPicker?: Partial<MediaPicker>;
};

function throwFault(): never {
  throw new Error('Fault injected by the scenario');
}

function rejectWith(error: Error): () => Promise<never> {
  return () => Promise.reject(error);
}

async function rejectWithFault(): Promise<never> {
  throwFault();
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Returns the scenarios by name. `query` holds the sizes of `scale`. */
export function getScenarios(query: URLSearchParams): Record<string, Scenario> {
  const readCount = (name: string, defaultCount: number): number =>
    Number(query.get(name) ?? defaultCount);
  const decks = EVERYDAY_DECKS;

  return {
    empty: {},
    decks: { decks },
    'edge-cases': { decks: EDGE_CASE_DECKS },
    'full-deck': { decks: [FULL_DECK] },
    damaged: {
      decks: [BIOLOGY_DECK],
      rawRecords: {
        [getDeckKey('corrupt')]: '{"schemaVersion":1,"deck":{"id":"corr',
        [getDeckKey('newer')]: JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }),
      },
    },

    loading: { storeStorage: { listRecordKeys: waitForever } },
    'load-failure': { storeStorage: { listRecordKeys: rejectWithFault } },
    'save-failure': { decks, storeStorage: { writeRecord: rejectWithFault } },
    'save-slow': { storeStorage: { moveFile: waitForever } },
    'low-storage': { decks: [BIOLOGY_DECK], storeStorage: { getFreeSpace: async () => 0 } },
    crash: { decks, storage: { getFileUri: throwFault } },

    'camera-denied': {
      decks,
      mediaPicker: { capturePhoto: rejectWith(new CameraPermissionError()) },
    },
    'interrupted-photo': { decks, hasInterruptedPhoto: true },

    review: { roster: FLAWED_ROSTER, pageFault: { pageIndex: 2, detectFaces: rejectWithFault } },
    'import-slow': { pageFault: { pageIndex: 1, detectFaces: waitForever } },
    'import-520': { roster: listRosterEntries(0, 520) },
    'import-low-storage': { storage: { getFreeSpace: async () => 0 } },
    'not-pdf': { storage: { readFileHeader: async () => new TextEncoder().encode('Plain text') } },
    encrypted: {
      pageRenderer: { getPageCount: rejectWith(new PdfImportError({ code: 'encrypted' })) },
    },
    unreadable: {
      pageRenderer: { getPageCount: rejectWith(new PdfImportError({ code: 'unreadable' })) },
    },
    'too-large': { storage: { getFileSize: async () => 340_000_000 } },
    'too-many-pages': { pageRenderer: { getPageCount: async () => 148 } },
    'no-faces': { roster: [] },

    scale: {
      decks: listScaleDecks(readCount('decks', 1), readCount('people', SAMPLE_PEOPLE.length)),
      roster: listRosterEntries(0, readCount('roster', 50)),
    },
  };
}
