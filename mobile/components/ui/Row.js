import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';

export function Row({ gap = 'sm', grow, wrap, spread, top, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: SPACE[gap] },
        grow && layout.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
