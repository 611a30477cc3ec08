import { unstable_createElement as createElement, StyleSheet } from 'react-native-web';
import { useFieldStyles } from '../../styles/fields.js';

// Without a latest date, a browser takes years of six digits.
const LATEST = '2999-12-31';

export function DateInput({ label, value, onChange, min, max, clearable, invalid }) {
  const field = useFieldStyles();
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    'aria-invalid': invalid,
    required: !clearable,
    min,
    max: max ?? LATEST,
    value: value ?? '',
    onChange: (event) => onChange(event.target.value || null),
    style: [field.box, field.text, styles.input, invalid && field.invalid],
  });
}

const styles = StyleSheet.create({ input: { boxSizing: 'border-box', width: '100%' } });
