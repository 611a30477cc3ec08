import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { DARK_COLORS } from '../styles/colors.js';
import { useTheme } from '../styles/theme.js';

/** Our colors under React Navigation's names, for what shows between two screens. */
export function useNavigationTheme() {
  const colors = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === DARK_COLORS,
      colors: { ...DefaultTheme.colors, ...colors, background: colors.page, border: colors.line },
    }),
    [colors],
  );
}
