import { Pressable, StyleSheet, Switch } from 'react-native';
import { TARGET } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

export function SwitchInput({ label, onChange, ...props }) {
  const colors = useTheme();
  return (
    <Row>
      {/* The switch alone is a small target, so its label toggles it too. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={props.disabled}
        onPress={() => onChange(!props.value)}
        style={styles.label}
      >
        <Text variant="strong">{label}</Text>
      </Pressable>
      <Switch
        {...props}
        aria-label={label}
        onValueChange={onChange}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        thumbColor={colors.paper}
        activeThumbColor={colors.paper}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', minHeight: TARGET.min },
});
