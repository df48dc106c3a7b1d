import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconRole } from '@/theme/icons';

import { AppIcon } from './AppIcon';
import { type Tone, TONES } from './tones';

type IconTileProps = { icon: IconRole; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'accent', isLarge = false }: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${isLarge ? 'h-14 w-14 rounded-card' : 'h-11 w-11 rounded-field'} ${backgroundClass}`}
    >
      <AppIcon icon={icon} color={color} size={isLarge ? 26 : 20} />
    </View>
  );
}
