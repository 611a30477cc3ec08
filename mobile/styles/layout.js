import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from './scales.js';

const NARROW_BREAKPOINT = 360;
const WIDE_FROM = 900;
const READABLE_WIDTH = 760;

/** Whether there is room for the side bar, and for two panes. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** True on the smallest phones, where some content uses a compact layout. */
export const useIsNarrow = () => useWindowDimensions().width < NARROW_BREAKPOINT;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
