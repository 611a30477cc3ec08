import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/scales.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

export function StatTile({ value, label, color, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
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
  tile: { flex: 1, alignSelf: 'stretch', gap: 0, padding: SPACE.md, paddingRight: 0 },
});
