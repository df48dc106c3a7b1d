import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconRole } from '@/theme/icons';
import { usePalette } from '@/theme/ThemeScope';
import type { PaletteToken } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TONES } from './tones';

const VARIANTS = {
  filled: { backgroundClass: 'bg-accent', color: 'onAccent' },
  destructive: { backgroundClass: 'bg-statusError', color: 'onAccent' },
  outlined: { backgroundClass: 'border border-outline', color: 'foreground' },
  highlighted: { backgroundClass: 'border-2 border-accent bg-accentTint', color: 'accent' },
  tinted: TONES.accent,
  success: TONES.success,
  error: TONES.error,
  link: { backgroundClass: '', color: 'accent' },
  destructiveLink: { backgroundClass: '', color: 'statusError' },
} satisfies Record<string, { backgroundClass: string; color: PaletteToken }>;

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconRole;
  /** Read by screen readers after the label. */
  hint?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without a change of appearance. */
  isLocked?: boolean;
};

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  hint,
  isDisabled = false,
  isBusy = false,
  isLocked = false,
}: ActionButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isLocked}
      onPress={onPress}
      className={`min-h-[54px] grow flex-row items-center justify-center gap-2 rounded-button px-3 py-2 active:opacity-70 ${backgroundClass} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && !isLargeText && <AppIcon icon={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
