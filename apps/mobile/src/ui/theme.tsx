import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { COLORS, type Colors, type ColorScheme } from './tokens.ts';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Providers can be nested to force one color scheme on a subtree. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
