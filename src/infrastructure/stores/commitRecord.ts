import type { RecordStorage } from '@/domain/services/DeviceStorage';

/**
 * Writes `value` at `key`, or deletes `key` if `value` is null. A storage call can reject after it
 * has taken effect, so after a rejection the stored value decides whether the commit succeeded.
 */
export async function commitRecord(
  storage: RecordStorage,
  key: string,
  value: string | null,
): Promise<void> {
  try {
    await (value === null ? storage.deleteRecord(key) : storage.writeRecord(key, value));
  } catch (error) {
    const storedValue = await storage.readRecord(key).catch(() => undefined);
    if (storedValue !== value) throw error;
  }
}
