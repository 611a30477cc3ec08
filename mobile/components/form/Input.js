import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useFieldStyles } from '../../styles/fields.js';
import { useTheme } from '../../styles/theme.js';
import { FieldIcon } from './FieldIcon.js';

/** A text box, with room for an `icon` at its start and a `button` at its end. */
export function Input({ invalid, icon, button, style, ...props }) {
  const field = useFieldStyles();
  const colors = useTheme();
  return (
    <View>
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        {...props}
        style={[
          field.box,
          field.text,
          props.multiline && styles.multiline,
          props.readOnly && field.readOnly,
          invalid && field.invalid,
          icon && field.afterStartSlot,
          button && field.beforeEndSlot,
          style,
        ]}
      />
      {icon && <FieldIcon atStart name={icon} />}
      {button && <View style={field.endSlot}>{button}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 72,
    maxHeight: 260,
    verticalAlign: 'top',
    // Grows with its text, as it does on a phone.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
