import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconRole } from '@/theme/icons';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './SwitchIndicator';

type OptionRowProps = {
  title: string;
  detail?: string;
  icon?: IconRole;
  /** Takes the icon's position. */
  leading?: ReactNode;
  onPress: () => void;
  /** Makes the row a switch with this state. */
  isOn?: boolean;
  /** Replaces `title` for screen readers. */
  label?: string;
  isOutlined?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** A menu item, or with `isOutlined` a setting. The whole row is the touch target. */
export function OptionRow({
  title,
  detail,
  icon,
  leading,
  onPress,
  isOn,
  label = title,
  isOutlined = false,
  isDestructive = false,
  isDisabled = false,
}: OptionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[60px] flex-row items-center gap-3 active:opacity-60 ${isOutlined ? 'rounded-card border border-outline bg-cardBackground p-4' : 'py-2'}`}
    >
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <View className="flex-1">
        <AppText variant="bodyStrong" color={isDestructive ? 'statusError' : 'foreground'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="foregroundMuted">
            {detail}
          </AppText>
        )}
      </View>
      {isOn !== undefined && <SwitchIndicator isOn={isOn} />}
    </Pressable>
  );
}
