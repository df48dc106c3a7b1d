import type { ReactElement } from 'react';

import { strings } from '@/strings';

import { ConfirmSheet } from './ConfirmSheet';

type DiscardSheetProps = {
  text?: { title: string; message: string; cancel: string };
  onDiscard: () => void;
  onClose: () => void;
};

export function DiscardSheet({
  text = strings.common.discard,
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      icon="warning"
      tone="error"
      title={text.title}
      message={text.message}
      confirmLabel={strings.common.discard.confirm}
      cancelLabel={text.cancel}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
