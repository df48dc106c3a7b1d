import type { FakeServices } from '@test/fakes/createFakeServices';

/** Makes every write and deletion of a record reject. The returned function ends the fault. */
export function failRecordWrites({ storage }: FakeServices) {
  const spies = (['writeRecord', 'deleteRecord'] as const).map((methodName) =>
    jest.spyOn(storage, methodName).mockRejectedValue(new Error(`${methodName} failed`)),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}
