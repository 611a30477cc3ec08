import { StyleSheet } from 'react-native';
import { useIsNarrow } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

/** Tiles in a row are of one width, unless they `fit` their words. */
export function StatTile({ value, label, color, fit, onPress }) {
  const isNarrow = useIsNarrow();
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, fit ? styles.fitted : styles.even, isNarrow && styles.narrow]}
    >
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text variant="detail" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  even: { flex: 1 },
  fitted: { flexGrow: 1 },
  tile: { alignSelf: 'stretch', gap: 0, padding: SPACE.md, paddingRight: 0 },
  narrow: { paddingLeft: SPACE.sm },
});
