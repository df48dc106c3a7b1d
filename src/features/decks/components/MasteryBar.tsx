import type { ReactElement } from 'react';

import { SegmentBar } from '@/components/common/SegmentBar';
import type { Mastery } from '@/domain/decks/progress';

export function MasteryBar({ mastery }: { mastery: Mastery }): ReactElement {
  const { knownCount, inPlayCount, includedCount } = mastery;
  const totalCount = Math.max(includedCount, 1);
  return (
    <SegmentBar
      segments={[
        { fraction: knownCount / totalCount, colorClass: 'bg-statusSuccessFill' },
        { fraction: (inPlayCount - knownCount) / totalCount, colorClass: 'bg-accent' },
      ]}
    />
  );
}
