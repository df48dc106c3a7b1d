import type { Services } from '@/domain/services/Services';
import { createStores } from '@/infrastructure/stores/createStores';
import namesBelowRoster from '@test/fixtures/rosters/namesBelow.json';

import { createFakeEngines } from './createFakeEngines';
import { createFakeImageEditor } from './createFakeImageEditor';
import { createFakeMediaPicker } from './createFakeMediaPicker';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createFakeSystem } from './createFakeSystem';
import type { RosterFixture } from '../../dev/fakes/createFixtureEngines';

export type FakeServices = Services & {
  storage: FakeStorage;
  mediaPicker: ReturnType<typeof createFakeMediaPicker>;
  system: ReturnType<typeof createFakeSystem>;
  /** Sets the content of every PDF that is imported from now on. */
  setRoster(roster: RosterFixture): void;
  /** Returns the services of the next launch: the same device, with stores that cache nothing. */
  restart(): FakeServices;
};

type FakeServicesOptions = { roster?: RosterFixture; randomSeed?: number; pageTimeoutMs?: number };

/** The real stores on a fake device. To make a call fail, use `jest.spyOn` on its service. */
export function createFakeServices({
  roster = namesBelowRoster,
  randomSeed,
  pageTimeoutMs = 10_000,
}: FakeServicesOptions = {}): FakeServices {
  const storage = createFakeStorage();
  const currentRoster = { pages: roster.pages };
  const device = {
    ...createFakeEngines(storage, currentRoster),
    storage,
    imageEditor: createFakeImageEditor(storage),
    mediaPicker: createFakeMediaPicker(storage),
    system: createFakeSystem(randomSeed),
    pageTimeoutMs,
    setRoster({ pages }: RosterFixture) {
      currentRoster.pages = pages;
    },
  };

  const launchApp = (): FakeServices => ({
    ...device,
    ...createStores(storage),
    restart: launchApp,
  });
  return launchApp();
}
