import { useState } from 'react';

const PERCENT_STEP = 5;

type SaveProgress = { percent: number; onProgress: (fraction: number) => void };

/** `percent` moves in steps, so that a save of 1,000 files renders 20 times. */
export function useSaveProgress(): SaveProgress {
  const [percent, setPercent] = useState(0);
  return {
    percent,
    onProgress: (fraction) =>
      setPercent(Math.floor((100 * fraction) / PERCENT_STEP) * PERCENT_STEP),
  };
}
