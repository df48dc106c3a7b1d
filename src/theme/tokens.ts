const LIGHT_PALETTE = {
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentTint: '#EBF1FE',
  screenBackground: '#FFFFFF',
  cardBackground: '#F8FAFC',
  elevatedBackground: '#FFFFFF',
  foreground: '#0F172A',
  foregroundMuted: '#475569',
  outline: '#E2E8F0',
  controlTrack: '#8492A6',
  statusSuccess: '#166534',
  statusSuccessFill: '#16A34A',
  statusSuccessTint: '#DFF2E6',
  statusWarning: '#92400E',
  statusWarningFill: '#F59E0B',
  statusWarningTint: '#FEF3C7',
  statusError: '#B91C1C',
  statusErrorTint: '#F8E6E6',
  scrim: '#0F172A',
  onScrim: '#FFFFFF',
};

export type PaletteToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<PaletteToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  accent: '#60A5FA',
  onAccent: '#0B1120',
  accentTint: '#1B2D4B',
  screenBackground: '#0B1120',
  cardBackground: '#172033',
  elevatedBackground: '#1E293B',
  foreground: '#E2E8F0',
  foregroundMuted: '#94A3B8',
  outline: '#334155',
  controlTrack: '#64748B',
  statusSuccess: '#34D399',
  statusSuccessFill: '#34D399',
  statusSuccessTint: '#112C31',
  statusWarning: '#FBBF24',
  statusWarningFill: '#FBBF24',
  statusWarningTint: '#3A2E14',
  statusError: '#F87171',
  statusErrorTint: '#33202C',
  scrim: '#000000',
  onScrim: '#FFFFFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const RADII = { field: 12, button: 14, card: 16, photo: 20, sheet: 28 };

export const SCREEN_PADDING = 16;

export const CARD_SHADOW = { boxShadow: '0px 10px 24px rgba(15, 23, 42, 0.12)' };
