import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { strings } from '@/strings';
import { ThemeScope } from '@/theme/ThemeScope';

/** It replaces the root layout, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeScope>
      <ScreenFrame>
        <StatusMessage icon="warning" tone="error" {...strings.common.crash}>
          <ActionButton label={strings.common.tryAgain} onPress={retry} />
        </StatusMessage>
      </ScreenFrame>
    </ThemeScope>
  );
}
