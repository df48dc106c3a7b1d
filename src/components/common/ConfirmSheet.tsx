import type { ReactElement } from 'react';

import { strings } from '@/strings';

import { ActionButton } from './ActionButton';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import type { SheetHeadingProps } from './SheetHeading';

type ConfirmSheetProps = SheetHeadingProps & {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  errorMessage?: string | null;
};

/** With `tone="error"`, the confirming button is styled as destructive. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = strings.common.cancel,
  onConfirm,
  onClose,
  isBusy = false,
  errorMessage,
  ...heading
}: ConfirmSheetProps): ReactElement {
  // A running action keeps the sheet open, so that its failure is seen.
  const closeSheetIfIdle = (): void => {
    if (!isBusy) onClose();
  };
  return (
    <Sheet {...heading} onClose={closeSheetIfIdle}>
      <ErrorText message={errorMessage} />
      <ActionButton
        variant={heading.tone === 'error' ? 'destructive' : 'filled'}
        label={confirmLabel}
        onPress={onConfirm}
        isBusy={isBusy}
      />
      <ActionButton variant="outlined" label={cancelLabel} onPress={closeSheetIfIdle} />
    </Sheet>
  );
}
