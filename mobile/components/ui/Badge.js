import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }) {
  const colors = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  label: { fontSize: 13 },
});
