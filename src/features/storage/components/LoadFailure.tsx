import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { StatusMessage } from '@/components/common/StatusMessage';
import { strings } from '@/strings';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <StatusMessage icon="storage" tone="error" {...strings.decks.loadFailed}>
      <ActionButton label={strings.common.tryAgain} onPress={() => onRetry()} />
    </StatusMessage>
  );
}
