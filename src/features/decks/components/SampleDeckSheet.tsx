import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { SegmentBar } from '@/components/common/SegmentBar';
import { Sheet } from '@/components/common/Sheet';
import type { WriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

type SampleDeckSheetProps = {
  action: Pick<WriteAction<never>, 'isRunning' | 'errorMessage' | 'reset'>;
  percent: number;
  onRetry: () => void;
};

/** The progress cannot be dismissed: adding the deck ends by clearing the cache. */
export function SampleDeckSheet({
  action,
  percent,
  onRetry,
}: SampleDeckSheetProps): ReactElement | null {
  if (action.isRunning) {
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
