import type { ReactElement } from 'react';

import { useIsLargeText } from '@/theme/useIsLargeText';

import { AppText } from './AppText';

export function TabTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant={useIsLargeText() ? 'title' : 'display'} className="pt-3">
      {title}
    </AppText>
  );
}
