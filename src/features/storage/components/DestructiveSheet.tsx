import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { Services } from '@/domain/services/Services';
import type { IconRole } from '@/theme/icons';

import { useWriteAction } from '../hooks/useWriteAction';

type DestructiveSheetProps = {
  icon?: IconRole;
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  operation: (services: Services) => Promise<void>;
  onDone?: () => void;
  onClose: () => void;
};

/** Asks before an irreversible change, runs it, and stays open with the error if it fails. */
export function DestructiveSheet({
  icon = 'delete',
  operation,
  onDone,
  onClose,
  ...text
}: DestructiveSheetProps): ReactElement {
  const action = useWriteAction<void, void>(
    (_input, services) => operation(services),
    () => {
      onClose();
      onDone?.();
    },
  );
  return (
    <ConfirmSheet
      {...text}
      icon={icon}
      tone="error"
      isBusy={action.isRunning}
      errorMessage={action.errorMessage}
      onConfirm={() => action.run()}
      onClose={onClose}
    />
  );
}
