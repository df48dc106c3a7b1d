import { useEffect, useState } from 'react';

/** Returns true once `delayMs` have passed since mounting, or since `key` last changed. */
export function useIsElapsed(delayMs: number, key?: unknown): boolean {
  const [elapsed, setElapsed] = useState<{ key: unknown } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed({ key }), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, key]);
  return elapsed !== null && elapsed.key === key;
}
