import { createContext, useContext } from 'react';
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
