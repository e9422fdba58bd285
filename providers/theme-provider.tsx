import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themeColors, type ColorScheme, type ThemeColors } from '@/constants/colors';

export type Theme = { scheme: ColorScheme; colors: ThemeColors };

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: themeColors.light },
  dark: { scheme: 'dark', colors: themeColors.dark },
};

export const ThemeContext = createContext(themes.light);

type ThemeProviderProps = { appearance: ColorScheme | 'system'; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}
