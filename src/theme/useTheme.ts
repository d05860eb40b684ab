import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. */
export function createThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = createStyles(lightTheme);
  const darkStyles = createStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Creates one style for each member of `palette`, so that a render allocates none. */
export function createPaletteStyles<Name extends string, Value, Style extends TextStyle>(
  palette: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(palette).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
