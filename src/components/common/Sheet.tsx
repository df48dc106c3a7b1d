import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SheetFrame } from './SheetFrame';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

type SheetProps = SheetHeadingProps & { onClose: () => void; children: ReactNode };

/** A bottom sheet with a heading. Its content scrolls if it is taller than the screen. */
export function Sheet({ onClose, children, ...heading }: SheetProps): ReactElement {
  return (
    <SheetFrame onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5 pb-4"
      >
        <SheetHeading {...heading} />
        {children}
      </ScrollView>
    </SheetFrame>
  );
}
