import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../styles/colors.js';
import { ThemeContext } from '../styles/theme.js';

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}
