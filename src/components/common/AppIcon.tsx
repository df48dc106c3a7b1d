import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { ICON_GLYPHS, type IconRole } from '@/theme/icons';
import { usePalette } from '@/theme/ThemeScope';
import type { PaletteToken } from '@/theme/tokens';

type AppIconProps = { icon: IconRole; color?: PaletteToken; size?: number };

/** Decorative: the control that contains it has the label. */
export function AppIcon({ icon, color = 'foreground', size = 20 }: AppIconProps): ReactElement {
  return <Feather aria-hidden name={ICON_GLYPHS[icon]} size={size} color={usePalette()[color]} />;
}
