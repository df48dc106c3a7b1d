import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { strings } from '@/strings';

export function UnknownLinkScreen(): ReactElement {
  return (
    <ScreenFrame>
      <StatusMessage icon="search" {...strings.common.notFound}>
        <ActionButton label={strings.common.goToDecks} onPress={() => router.dismissTo('/')} />
      </StatusMessage>
    </ScreenFrame>
  );
}
