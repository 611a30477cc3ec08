import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';

/** Chips that scroll horizontally, or that wrap with `wrap` and on wide screens. */
export function ChipRow({ wrap, role = 'group', ...props }) {
  const isWide = useIsWide();
  if (wrap) return <View {...props} role={role} style={[styles.row, styles.wrap]} />;

  // The ScrollView stays mounted on wide screens, so rotating a tablet keeps a chip's sheet open.
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isWide && styles.fullWidth}
      style={styles.scroller}
    >
      <View
        {...props}
        role={role}
        style={[styles.row, styles.padded, isWide && [styles.wrap, styles.fullWidth]]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  padded: { paddingHorizontal: SPACE.lg },
  fullWidth: { width: '100%' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
});
