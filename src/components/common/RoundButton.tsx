import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconRole } from '@/theme/icons';

import { AppIcon } from './AppIcon';

type RoundButtonProps = {
  icon: IconRole;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shows the icon alone. The touch target keeps its size. */
  isBare?: boolean;
};

export function RoundButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isBare = false,
}: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isBare ? '' : 'border border-outline bg-cardBackground'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <AppIcon icon={icon} color={isBare ? 'foregroundMuted' : 'foreground'} />
    </Pressable>
  );
}
