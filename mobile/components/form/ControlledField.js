import { FormField } from './FormField.js';

/** Binds `Input`, which takes `label`, `invalid`, `value` and `onChange`, to a form field. */
export function ControlledField({ Input, control, name, label, hint, ...inputProps }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {({ value, onChange }, invalid) => (
        <Input {...inputProps} label={label} invalid={invalid} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}
