import { StyleSheet, Switch } from 'react-native';
import { TARGET } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { FormField } from './FormField.js';

export function SwitchField({ label, ...field }) {
  const colors = useTheme();
  return (
    <FormField {...field}>
      {({ value, onChange }) => (
        <Row spread style={styles.row}>
          <Text variant="strong">{label}</Text>
          <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.fieldBorder, true: colors.primary }}
            thumbColor={colors.paper}
            activeThumbColor={colors.paper}
          />
        </Row>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TARGET.min } });
