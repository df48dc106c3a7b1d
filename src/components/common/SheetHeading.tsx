import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { IconRole } from '@/theme/icons';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

export type SheetHeadingProps = { title: string; message?: string; icon?: IconRole; tone?: Tone };

export function SheetHeading({ title, message, icon, tone }: SheetHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="gap-2 pb-1">
      {icon && !isLargeText && (
        <View className="pb-1">
          <IconTile icon={icon} tone={tone} isLarge />
        </View>
      )}
      <AppText role="heading" variant={isLargeText ? 'heading' : 'title'}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant={isLargeText ? 'detail' : 'body'} color="foregroundMuted">
          {message}
        </AppText>
      )}
    </View>
  );
}
