import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/theme/ThemeScope';
import type { PaletteToken } from '@/theme/tokens';

const VARIANT_CLASSES = {
  studyName: 'font-bold text-[34px] leading-[42px] tracking-[-0.8px]',
  display: 'font-bold text-[30px] leading-[38px] tracking-[-0.6px]',
  title: 'font-bold text-[24px] leading-[30px] tracking-[-0.5px]',
  heading: 'font-bold text-[18px] leading-[24px]',
  bodyStrong: 'font-semibold text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[24px]',
  label: 'font-semibold text-[14px] leading-[20px]',
  detail: 'font-regular text-[14px] leading-[20px]',
  caption: 'font-semibold text-[12px] leading-[16px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

/** The largest sizes grow less than body text, as the platforms' own titles do. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  studyName: 2,
  display: 2,
  title: 2,
};

type AppTextProps = Omit<TextProps, 'style'> & { variant?: TextVariant; color?: PaletteToken };

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: usePalette()[color] }}
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant]}
      {...textProps}
    />
  );
}
