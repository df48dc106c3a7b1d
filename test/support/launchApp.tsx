// First, because it registers the mocks that the routes' modules need.
import { renderRouter } from 'expo-router/testing-library';
import type { StoreApi } from 'zustand';

import type { DeckRecord } from '@/domain/entities/deck';
import { useCropRequest } from '@/features/crop/cropRequest';
import { useFailedImport, useImportRequest } from '@/features/import/importRequest';
import { useInterruptedPhoto } from '@/features/people/hooks/useInterruptedPhoto';
import { useStudyNotices } from '@/features/study/hooks/useStudyNotices';
import { ServicesContext } from '@/hooks/useServices';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { storeDeck } from '@test/fixtures/storeDeck';

import { waitUntilIdle } from './interactions';

const GLOBAL_STORES: StoreApi<object>[] = [
  useCropRequest,
  useFailedImport,
  useImportRequest,
  useInterruptedPhoto,
  useStudyNotices,
];

type LaunchOptions = { url?: string; decks?: DeckRecord[]; services?: FakeServices };

let mountedApp: ReturnType<typeof renderRouter> | undefined;

/** Stores `decks`, mounts the real routes at `url`, and returns the services that they use. */
export async function launchApp({
  url = '/',
  decks = [],
  services = createFakeServices(),
}: LaunchOptions = {}) {
  for (const record of decks) await storeDeck(services, record);
  mountedApp = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitUntilIdle();
  return services;
}

/** Launches on the Deck detail of `record`. */
export function openDeck(record: DeckRecord) {
  return launchApp({ url: `/decks/${record.deck.id}`, decks: [record] });
}

/** Ends the process without leaving the screen, then launches again on the same device. */
export function relaunchApp(services: FakeServices, url = '/') {
  terminateApp();
  return launchApp({ url, services: services.restart() });
}

export function getPathname() {
  return mountedApp?.getPathname();
}

function terminateApp() {
  mountedApp?.unmount();
  mountedApp = undefined;
  for (const store of GLOBAL_STORES) store.setState(store.getInitialState());
}

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  jest.clearAllMocks();
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const loggedMessages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => message));
  consoleSpies.forEach((spy) => spy.mockRestore());
  terminateApp();
  jest.useRealTimers();
  expect(loggedMessages).toEqual([]);
});
