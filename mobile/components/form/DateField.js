import { DateInput } from './DateInput';
import { FormField } from './FormField.js';

export function DateField({ control, name, label, hint, ...props }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <DateInput {...props} label={label} invalid={invalid} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}
