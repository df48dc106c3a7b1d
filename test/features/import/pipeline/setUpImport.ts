import type { ImportProgress } from '@/domain/entities/rosterImport';
import { importRoster } from '@/features/import/pipeline/importRoster';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { buildRosterFixture } from '../../../../dev/fakes/buildRosterFixture';
import { NAMES } from '../../../domain/importers/pageFixtures';

export const PAGE_TIMEOUT_MS = 10_000;
export const PEOPLE_PER_PAGE = 3;

export function buildRoster(pageCount: number) {
  return buildRosterFixture(NAMES.slice(0, pageCount * PEOPLE_PER_PAGE), {
    peoplePerPage: PEOPLE_PER_PAGE,
  });
}

export function setUpImport(
  roster = buildRoster(2),
  pdf = { content: '%PDF-1.7', byteCount: 1000 },
) {
  const services = createFakeServices({ roster, pageTimeoutMs: PAGE_TIMEOUT_MS });
  const pdfUri = services.storage.writeCacheFile('pdf', pdf.content, pdf.byteCount);
  const controller = new AbortController();
  const onProgress = jest.fn<void, [ImportProgress]>();
  return {
    services,
    pdfUri,
    controller,
    onProgress,
    startImport: () => importRoster(pdfUri, services, { signal: controller.signal, onProgress }),
    /** Returns the files that the import has made and not deleted. */
    listImportFiles: () => services.storage.listCacheFiles().filter((uri) => uri !== pdfUri),
  };
}

export const waitFor = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Makes each call of an engine's method wait for `getDelayMs(callIndex)` before it does its work. */
export function delayCalls<Key extends string>(
  engine: Record<Key, (...args: never[]) => Promise<unknown>>,
  methodName: Key,
  getDelayMs: (callIndex: number) => number,
) {
  const method = engine[methodName];
  let callCount = 0;
  engine[methodName] = async (...args) => {
    await waitFor(getDelayMs(callCount++));
    return method(...args);
  };
}
