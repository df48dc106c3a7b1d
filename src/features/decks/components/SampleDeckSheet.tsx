import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { SegmentBar } from '@/components/common/SegmentBar';
import { Sheet } from '@/components/common/Sheet';
import type { WriteAction } from '@/features/storage/hooks/useWriteAction';
import { useIsElapsed } from '@/hooks/useIsElapsed';
import { strings } from '@/strings';

/** A quicker save shows no sheet, which would only flash. */
const PROGRESS_DELAY_MS = 400;

type SampleDeckSheetProps = {
  action: Pick<WriteAction<never>, 'isRunning' | 'errorMessage' | 'reset'>;
  percent: number;
  onRetry: () => void;
};

export function SampleDeckSheet({
  action,
  percent,
  onRetry,
}: SampleDeckSheetProps): ReactElement | null {
  if (action.isRunning) return <ProgressSheet percent={percent} />;
  if (action.errorMessage === null) return null;
  return (
    <ConfirmSheet
      icon="storage"
      tone="warning"
      title={strings.decks.sampleFailedTitle}
      message={action.errorMessage}
      confirmLabel={strings.common.tryAgain}
      onConfirm={onRetry}
      onClose={action.reset}
    />
  );
}

/** It cannot be dismissed: the save ends by clearing the cache, which a new import would need. */
function ProgressSheet({ percent }: { percent: number }): ReactElement | null {
  if (!useIsElapsed(PROGRESS_DELAY_MS)) return null;
  return (
    <Sheet
      icon="people"
      title={strings.decks.addingSample}
      message={strings.common.formatSaving(percent)}
      onClose={() => undefined}
    >
      <SegmentBar segments={[{ fraction: percent / 100, colorClass: 'bg-accent' }]} />
    </Sheet>
  );
}
