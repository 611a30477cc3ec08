import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../../styles/scales.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A label and its value. A value that does not fit beside the label moves below it. */
export function ValueRow({ label, value, onPress }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={[styles.row, onPress && styles.target]}>
      <View style={styles.content}>
        <Text variant="detail" color="muted">
          {label}
        </Text>
        <View style={styles.value}>
          {isValidElement(value) ? value : <Text variant="strong">{value}</Text>}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  target: { minHeight: TARGET.min, paddingVertical: SPACE.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  value: { maxWidth: '100%' },
});
