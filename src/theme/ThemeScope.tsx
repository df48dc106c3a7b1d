import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useColorScheme, View } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from './tokens';

const PaletteContext = createContext(PALETTES.light);

const CSS_VARIABLES = {
  light: createCssVariables(PALETTES.light),
  dark: createCssVariables(PALETTES.dark),
};

type ThemeScopeProps = {
  /** Default: the system's appearance. */
  scheme?: ColorScheme;
  children: ReactNode;
};

/** Fills its parent, and sets the palette for the color classes and for `usePalette` inside it. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? systemScheme;
  return (
    <PaletteContext value={PALETTES[activeScheme]}>
      <View className="flex-1" style={CSS_VARIABLES[activeScheme]}>
        {children}
      </View>
    </PaletteContext>
  );
}

/** For props that take a color value. Views use classes. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

function createCssVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, hexColor]) => {
    const channels = [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
    return [`--color-${token}`, channels.join(' ')];
  });
  return vars(Object.fromEntries(entries));
}
