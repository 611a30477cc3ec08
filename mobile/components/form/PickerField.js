import { FormField } from './FormField.js';
import { PickerInput } from './PickerInput.js';

export function PickerField({ control, name, label, hint, ...props }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <PickerInput {...props} label={label} invalid={invalid} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}
