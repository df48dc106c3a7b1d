import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function TabTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="display" className="pt-3">
      {title}
    </AppText>
  );
}
