import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/scales.js';

/** Chips that wrap, or else scroll sideways out to the edges of the screen. */
export function ChipRow({ wrap, role = 'group', ...props }) {
  const chips = (
    <View {...props} role={role} style={[styles.row, wrap ? styles.wrap : styles.line]} />
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  line: { paddingHorizontal: SPACE.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
});
