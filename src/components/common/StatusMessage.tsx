import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconRole } from '@/theme/icons';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

type StatusMessageProps = {
  icon: IconRole;
  tone?: Tone;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
};

/** An empty or error state that fills the free height of a screen. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-6">
      {!isLargeText && <IconTile icon={icon} tone={tone} isLarge />}
      <AppText
        role="heading"
        variant={isLargeText ? 'heading' : 'title'}
        className="mt-2 text-center"
      >
        {title}
      </AppText>
      <AppText
        variant={isLargeText ? 'detail' : 'body'}
        color="foregroundMuted"
        className="text-center"
      >
        {message}
      </AppText>
      <View className="mt-4 gap-3 self-stretch">{children}</View>
    </ScrollView>
  );
}
