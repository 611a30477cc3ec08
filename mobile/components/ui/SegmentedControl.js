import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'text' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.neutralTint },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TARGET.min,
    paddingHorizontal: SPACE.xs,
    borderWidth: 3,
    borderColor: colors.neutralTint,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: colors.selectedSegment },
}));
