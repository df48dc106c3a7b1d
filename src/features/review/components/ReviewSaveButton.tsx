import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/common/ActionButton';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { isSaved } from '@/domain/review/reviewEntry';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

import type { ReviewStore } from '../createReviewStore';
import type { ReviewSave } from '../hooks/useReviewSave';

const text = strings.review;

type ReviewSaveButtonProps = {
  store: ReviewStore;
  save: ReviewSave;
  isUpdate: boolean;
  /** A person is still being added from the page. */
  isWaiting: boolean;
  onPress: () => void;
};

export function ReviewSaveButton({
  store,
  save,
  isUpdate,
  isWaiting,
  onPress,
}: ReviewSaveButtonProps): ReactElement {
  const personCount = useStore(store, ({ entries }) => entries.filter(isSaved).length);
  const { action, warning, dismissWarning } = save;
  const isSaving = action.isRunning || action.isDone;
  // At large text sizes the count would add a line to the fixed footer.
  const labelCount = useIsLargeText() ? 0 : personCount;
  const idleLabel = isUpdate ? text.formatUpdate(labelCount) : text.formatSave(labelCount);

  return (
    <>
      <ActionButton
        label={isSaving ? strings.common.formatSaving(save.percent) : idleLabel}
        isDisabled={personCount === 0 && !isUpdate}
        isBusy={isSaving || isWaiting}
        onPress={onPress}
      />
      {warning?.kind === 'over_limit' && (
        <Sheet
          icon="people"
          tone="warning"
          title={text.overLimit.title}
          message={text.overLimit.formatMessage(warning.count)}
          onClose={dismissWarning}
        >
          <ActionButton label={strings.common.ok} onPress={dismissWarning} />
        </Sheet>
      )}
      {warning?.kind === 'nameless' && (
        <ConfirmSheet
          icon="personMissing"
          tone="warning"
          title={text.nameless.formatTitle(warning.count)}
          message={text.nameless.formatMessage(warning.count)}
          confirmLabel={text.nameless.confirm}
          cancelLabel={text.nameless.cancel}
          onConfirm={() => {
            dismissWarning();
            action.run(warning.deckName);
          }}
          onClose={dismissWarning}
        />
      )}
    </>
  );
}
