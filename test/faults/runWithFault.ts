import type { DeviceStorage } from '@/domain/services/DeviceStorage';
import { createStores } from '@/infrastructure/stores/createStores';
import type { FakeServices } from '@test/fakes/createFakeServices';
import type { FakeStorage } from '@test/fakes/createFakeStorage';

type MethodName = Exclude<keyof DeviceStorage, 'getFileUri'>;

export type Operation = (services: FakeServices) => Promise<unknown>;

export type Fault = {
  /** An `outage` fails every later call too. After a `crash`, no call ever returns. */
  kind: 'failure' | 'outage' | 'crash';
  callIndex: number;
  methodName: MethodName;
  /** How much of the call's effect is applied before the fault. */
  effect: 'none' | 'partial' | 'full';
};

/** The states that a fault in each method can leave. */
const EFFECTS_BY_METHOD: Record<MethodName, Fault['effect'][]> = {
  listRecordKeys: ['none'],
  readRecord: ['none'],
  writeRecord: ['none', 'full'],
  deleteRecord: ['none', 'full'],
  listDirectory: ['none'],
  createDirectory: ['none', 'full'],
  copyFile: ['none', 'partial', 'full'],
  moveFile: ['none', 'full'],
  deletePath: ['none', 'partial', 'full'],
  getFileSize: ['none'],
  readFileHeader: ['none'],
  getFreeSpace: ['none'],
  excludeFromBackup: ['none', 'full'],
  loadBundledImage: ['none'],
  deleteCacheFile: ['none', 'full'],
  clearCache: ['none', 'full'],
};

/** Returns each fault of this kind that can happen in the calls `methodNames`. */
export function listFaults(kind: Fault['kind'], methodNames: MethodName[]): Fault[] {
  return methodNames.flatMap((methodName, callIndex) =>
    EFFECTS_BY_METHOD[methodName]
      // If a write takes effect and every read then fails, no caller can know the result.
      .filter((effect) => kind !== 'outage' || effect !== 'full')
      .map((effect) => ({ kind, callIndex, methodName, effect })),
  );
}

/**
 * Runs `operation` in a new launch on the device of `device`, and injects `fault`. The returned
 * `services` belong to that launch, and their storage works again unless it crashed.
 */
export async function runWithFault(device: FakeServices, operation: Operation, fault?: Fault) {
  const methodNames: MethodName[] = [];
  const storage = { ...device.storage };
  let hasEnded = false;
  let hasCrashed = false;
  let reportCrash: (outcome: 'crashed') => void;
  const crash = new Promise<'crashed'>((resolve) => (reportCrash = resolve));

  async function interceptCall(methodName: MethodName, args: string[]) {
    const callMethod = () => Reflect.apply(device.storage[methodName], undefined, args);
    if (hasCrashed) return new Promise(() => undefined);
    if (hasEnded) return callMethod();

    const callIndex = methodNames.push(methodName) - 1;
    if (fault?.kind === 'outage' && callIndex > fault.callIndex) throw new Error('Injected fault');
    if (callIndex !== fault?.callIndex) return callMethod();

    hasCrashed = fault.kind === 'crash';
    if (fault.effect === 'full') await callMethod();
    if (fault.effect === 'partial') await applyPartialEffect(device.storage, methodName, args);
    if (!hasCrashed) throw new Error('Injected fault');

    reportCrash('crashed');
    return new Promise(() => undefined);
  }

  for (const methodName of Object.keys(EFFECTS_BY_METHOD) as MethodName[]) {
    Object.assign(storage, { [methodName]: (...args) => interceptCall(methodName, args) });
  }
  const services: FakeServices = { ...device, storage, ...createStores(storage) };

  const completion = operation(services).then(
    () => 'resolved' as const,
    () => 'rejected' as const,
  );
  const outcome = await Promise.race([completion, crash]);
  hasEnded = true;
  return { outcome, methodNames, services };
}

/** A copy leaves a truncated file, and a recursive deletion deletes only its first file. */
async function applyPartialEffect(storage: FakeStorage, methodName: MethodName, args: string[]) {
  if (methodName === 'copyFile') {
    storage.writeFile(args[1]!, storage.readFile(args[0]!).slice(0, 10));
    return;
  }
  const firstPath = storage.listFiles().find((path) => path.startsWith(`${args[0]}/`));
  if (firstPath) await storage.deletePath(firstPath);
}
