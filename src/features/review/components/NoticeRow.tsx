import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { type Tone, TONES } from '@/components/common/tones';
import type { IconRole } from '@/theme/icons';

type NoticeRowProps = { icon: IconRole; tone: Tone; lines: string[]; onPress: () => void };

/** A short finding above the grid, which opens a sheet with the details. */
export function NoticeRow({ icon, tone, lines, onPress }: NoticeRowProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2 rounded-field px-3 py-2 active:opacity-70 ${backgroundClass}`}
    >
      <AppIcon icon={icon} color={color} size={18} />
      <AppText variant="label" color={color} className="flex-1">
        {lines.join('\n')}
      </AppText>
      <AppIcon icon="disclosure" color={color} size={18} />
    </Pressable>
  );
}
