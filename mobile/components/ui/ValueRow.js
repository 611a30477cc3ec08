import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../../styles/scales.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function ValueRow({ label, value, onPress }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={[styles.row, onPress && styles.target]}>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <View style={styles.value}>
        {isValidElement(value) ? (
          value
        ) : (
          <Text variant="strong" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  target: { minHeight: TARGET.min },
  value: { flex: 1, minWidth: '25%', alignItems: 'flex-end' },
  text: { maxWidth: '100%', textAlign: 'right' },
});
