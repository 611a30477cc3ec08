import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const STATE_BY_ROLE = { button: 'aria-pressed', checkbox: 'aria-checked', radio: 'aria-checked' };

export function Chip({ label, selected, icon, endIcon, role = 'button', ...props }) {
  const styles = useStyles();
  const ink = selected ? 'card' : 'text';
  return (
    <Touchable
      role={role}
      {...{ [STATE_BY_ROLE[role]]: selected }}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="detail" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TARGET.min,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: TARGET.min,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { fontWeight: '500' },
}));
