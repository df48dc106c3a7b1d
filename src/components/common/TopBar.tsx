import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

type TopBarProps = {
  title?: string;
  subtitle?: string;
  /** `close` ends a task. `back` returns from a page. */
  exit?: 'back' | 'close';
  /** Takes the title's position. */
  children?: ReactNode;
  trailing?: ReactNode;
};

export function TopBar({
  title,
  subtitle,
  exit = 'back',
  children,
  trailing,
}: TopBarProps): ReactElement {
  const closeScreen = useCloseScreen();
  // The bar does not scroll, so at large text sizes it leaves the height to the content.
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <RoundButton icon={exit} label={strings.common[exit]} onPress={closeScreen} />
      <View className="flex-1">
        {children}
        {title !== undefined && (
          <AppText role="heading" variant={isLargeText ? 'label' : 'heading'}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && !isLargeText && (
          <AppText variant="detail" color="foregroundMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
