import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { storeDeck } from '@test/fixtures/storeDeck';

import { listOrphans, readVisibleState, runStartup } from './deviceState';
import { type Fault, listFaults, type Operation, runWithFault } from './runWithFault';

/** Prepares the input of one write, and returns that write. Runs without faults, on a new device. */
export type Scenario = (services: FakeServices) => Operation | Promise<Operation>;

/** Every scenario starts with `deck-1`, a second deck that it must not harm, and settings. */
async function prepareDevice(scenario: Scenario) {
  const device = createFakeServices();
  const people = [{ introducedAt: 0, box: 2, correctStreak: 1, lastShownAt: 7 }, {}, {}];
  await storeDeck(device, buildDeckRecord({ id: 'deck-1', cardCounter: 7, people }));
  await storeDeck(device, buildDeckRecord({ id: 'deck-2', personCount: 1 }));
  await device.settingsStore.saveSettings({ hapticsEnabled: false });
  return { device, operation: await scenario(device) };
}

/** Runs the scenario without a fault. Ids and time are deterministic, so later runs match it. */
async function recordBaseline(scenario: Scenario) {
  const { device, operation } = await prepareDevice(scenario);
  const oldState = await readVisibleState(device.restart());
  const { outcome, methodNames } = await runWithFault(device, operation);
  const newState = await readVisibleState(device.restart());

  expect(outcome).toBe('resolved');
  expect(newState).not.toEqual(oldState);
  expect(await listOrphans(device.restart())).toEqual([]);
  return { oldState, newState, methodNames };
}

/** Calls `verify` for each fault, and names the fault in the error of the first one that fails. */
async function verifyEachFault(faults: Fault[], verify: (fault: Fault) => Promise<void>) {
  expect(faults).not.toHaveLength(0);
  for (const fault of faults) {
    await verify(fault).catch((error) => {
      throw new Error(`fault=${JSON.stringify(fault)}\n${error.message}`, { cause: error });
    });
  }
}

/** Asserts that a launch leaves no orphan, and that its cleanup changes nothing visible. */
async function verifyLaunch(device: FakeServices) {
  const services = device.restart();
  const stateBeforeCleanup = await readVisibleState(services);
  await services.deckStore.cleanUpStorage();

  expect(await listOrphans(services)).toEqual([]);
  expect(await readVisibleState(services)).toEqual(stateBeforeCleanup);
  return stateBeforeCleanup;
}

/** Declares the tests that every write must pass, at each of its storage calls in turn. */
export function describeAtomicWrite(name: string, scenario: Scenario) {
  describe(name, () => {
    it.each([
      ['one call fails', 'failure'],
      ['storage stops working', 'outage'],
    ] as const)('rejects with the old state or resolves with the new when %s', async (_, kind) => {
      const { oldState, newState, methodNames } = await recordBaseline(scenario);

      await verifyEachFault(listFaults(kind, methodNames), async (fault) => {
        const { device, operation } = await prepareDevice(scenario);

        const { outcome, services } = await runWithFault(device, operation, fault);

        const expectedState = outcome === 'resolved' ? newState : oldState;
        expect(await readVisibleState(services)).toEqual(expectedState);
        expect(await verifyLaunch(device)).toEqual(expectedState);
      });
    });

    it('leaves the complete old or new state after a crash', async () => {
      const { oldState, newState, methodNames } = await recordBaseline(scenario);

      await verifyEachFault(listFaults('crash', methodNames), async (fault) => {
        const { device, operation } = await prepareDevice(scenario);

        const { outcome } = await runWithFault(device, operation, fault);

        expect(outcome).toBe('crashed');
        expect([oldState, newState]).toContainEqual(await verifyLaunch(device));
      });
    });

    it('succeeds on a retry with the same input', async () => {
      const { newState, methodNames } = await recordBaseline(scenario);
      const countPeople = ({ records }: typeof newState) =>
        records.map(({ people }) => people.length);

      await verifyEachFault(listFaults('outage', methodNames), async (fault) => {
        const { device, operation } = await prepareDevice(scenario);
        const { outcome, services } = await runWithFault(device, operation, fault);

        if (outcome === 'rejected') await operation(services);

        // A retry creates new ids, so its state cannot be compared whole.
        expect(countPeople(await verifyLaunch(device))).toEqual(countPeople(newState));
      });
    });
  });
}

/** Declares a test that crashes the write at each call, then the next startup at each call. */
export function describeInterruptedStartup(name: string, scenario: Scenario) {
  async function crashDevice(writeFault: Fault) {
    const { device, operation } = await prepareDevice(scenario);
    await runWithFault(device, operation, writeFault);
    return device;
  }

  describe(name, () => {
    it.each(['failure', 'crash'] as const)(
      'reaches the same state when the next startup has a %s',
      async (kind) => {
        const { methodNames } = await recordBaseline(scenario);
        // A crash before a call leaves the same state as a crash after the previous call.
        const writeFaults = listFaults('crash', methodNames).filter(
          ({ effect }) => effect !== 'none',
        );

        await verifyEachFault(writeFaults, async (writeFault) => {
          const startup = await runWithFault(await crashDevice(writeFault), runStartup);
          const expectedState = await readVisibleState(startup.services);

          await verifyEachFault(listFaults(kind, startup.methodNames), async (startupFault) => {
            const device = await crashDevice(writeFault);

            await runWithFault(device, runStartup, startupFault);

            expect(await verifyLaunch(device)).toEqual(expectedState);
          });
        });
      },
    );
  });
}
