import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from './colors';

export const ThemeContext = createContext(THEMES.light);

export function themeFor(scheme: string | null | undefined): Theme {
  return scheme === 'dark' ? THEMES.dark : THEMES.light;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes the hook that a component's styles file exports. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Theme['colors']) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = ({ scheme, colors }: Theme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
