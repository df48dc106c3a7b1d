import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { DeckRecord } from '@/domain/entities/deck';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

import { SummarySheet } from './SummarySheet';
import { useStudyNotices } from '../hooks/useStudyNotices';
import { saveStudyProgress } from '../services/saveStudyProgress';

export function StudyNoticeSheet(): ReactElement | null {
  const unsavedRecord = useStudyNotices((notices) => notices.unsavedRecord);
  const summary = useStudyNotices((notices) => notices.summary);
  if (unsavedRecord) return <SaveFailureSheet unsavedRecord={unsavedRecord} />;
  return (
    summary && (
      <SummarySheet summary={summary} onClose={() => useStudyNotices.setState({ summary: null })} />
    )
  );
}

function SaveFailureSheet({ unsavedRecord }: { unsavedRecord: DeckRecord }): ReactElement {
  const closeSheet = (): void => useStudyNotices.setState({ unsavedRecord: null });
  const retryAction = useWriteAction(saveStudyProgress, closeSheet);
  const { title, message, dismiss } = strings.study.saveFailed;
  return (
    <ConfirmSheet
      icon="storage"
      tone="warning"
      title={title}
      message={message}
      confirmLabel={strings.common.tryAgain}
      cancelLabel={dismiss}
      isBusy={retryAction.isRunning}
      errorMessage={retryAction.errorMessage}
      onConfirm={() => retryAction.run(unsavedRecord)}
      onClose={closeSheet}
    />
  );
}
