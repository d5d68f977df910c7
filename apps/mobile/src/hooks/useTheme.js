import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colorSchemes } from '../../styles/index.js';

const themes = {
  light: { scheme: 'light', colors: colorSchemes.light },
  dark: { scheme: 'dark', colors: colorSchemes.dark },
};

const ThemeContext = createContext(themes.light);

/** Draws its children in `scheme` ('light' or 'dark'). */
export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `createStyles(theme)` for the current scheme. */
export function createThemedStyles(createStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const theme = useTheme();
    stylesByScheme[theme.scheme] ??= StyleSheet.create(createStyles(theme));
    return stylesByScheme[theme.scheme];
  };
}
