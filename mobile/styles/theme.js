import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_COLORS } from './colors.js';

export const ThemeContext = createContext(LIGHT_COLORS);

/** The colors of the theme in use. */
export const useTheme = () => use(ThemeContext);

/**
 * Makes a component's `useStyles` hook. Its sheet is built once for each theme.
 * @param {(colors: typeof LIGHT_COLORS) => Record<string, object>} describe
 */
export function themedStyles(describe) {
  const sheetFor = memoize((colors) => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
