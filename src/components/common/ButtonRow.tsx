import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/useIsLargeText';

/** Gives its children equal widths, or stacks them at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-3'}>
      {Children.map(children, (child) => (
        <View className={isStacked ? '' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}
