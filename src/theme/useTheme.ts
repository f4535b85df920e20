import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const themeOf = (scheme: Theme['scheme'], colors: Colors): Theme => ({
  scheme,
  colors,
  shadows: { card: `0 1px 3px ${colors.shadow}`, floating: `0 8px 24px ${colors.shadow}` },
});

export const THEMES = { light: themeOf('light', lightColors), dark: themeOf('dark', darkColors) };

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** A style sheet that depends on the theme, built once for each. Returns the hook that reads it. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(THEMES.light)),
    dark: StyleSheet.create(build(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
