import type { Services } from '@/domain/services/Services';
import { createStores } from '@/infrastructure/stores/createStores';

import { createEngines } from './engines/createEngines';
import { browserSystem } from './platform/browserSystem';
import { createFileInputPicker } from './platform/createFileInputPicker';
import type { BrowserStorage } from './storage/createBrowserStorage';

/** The browser's engines are much slower than a phone's, and load during the first page. */
const PAGE_TIMEOUT_MS = 180_000;

export function createPreviewServices(storage: BrowserStorage): Services {
  return {
    ...createEngines(storage),
    ...createStores(storage),
    storage,
    mediaPicker: createFileInputPicker(storage),
    system: browserSystem,
    pageTimeoutMs: PAGE_TIMEOUT_MS,
  };
}
