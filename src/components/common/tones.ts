import type { PaletteToken } from '@/theme/tokens';

/** A tinted background, and the text color that has enough contrast on it. */
export const TONES = {
  neutral: { backgroundClass: 'bg-cardBackground border border-outline', color: 'foregroundMuted' },
  accent: { backgroundClass: 'bg-accentTint', color: 'accent' },
  success: { backgroundClass: 'bg-statusSuccessTint', color: 'statusSuccess' },
  warning: { backgroundClass: 'bg-statusWarningTint', color: 'statusWarning' },
  error: { backgroundClass: 'bg-statusErrorTint', color: 'statusError' },
} satisfies Record<string, { backgroundClass: string; color: PaletteToken }>;

export type Tone = keyof typeof TONES;
