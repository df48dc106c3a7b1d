import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconRole } from '@/theme/icons';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

type PillProps = { label: string; tone?: Tone; icon?: IconRole };

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-card px-2.5 ${tone === 'neutral' ? 'py-1.5' : 'py-1'} ${backgroundClass}`}
    >
      {icon && <AppIcon icon={icon} color={color} size={13} />}
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
