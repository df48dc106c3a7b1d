import { useEffect, useState } from 'react';

export const INPUT_LOCK_MS = 300;

/**
 * Returns true for a moment after mounting and after `step` changes. Study's buttons replace each other in place, so
 * the second tap of a double tap would otherwise press the next one.
 */
export function useInputLock(step: object): boolean {
  const [unlockedStep, setUnlockedStep] = useState<object | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStep(step), INPUT_LOCK_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return unlockedStep !== step;
}
