import { StyleSheet, Switch } from 'react-native';
import { TARGET } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

export function SwitchInput({ label, onChange, ...props }) {
  const colors = useTheme();
  return (
    <Row spread style={styles.row}>
      <Text variant="strong">{label}</Text>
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

const styles = StyleSheet.create({ row: { minHeight: TARGET.min } });
