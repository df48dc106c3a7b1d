import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, PALETTES, RADII } from './src/theme/tokens';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no ES module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    extend: {
      colors,
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([token, radius]) => [token, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
