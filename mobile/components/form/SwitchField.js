import { FormField } from './FormField.js';
import { SwitchInput } from './SwitchInput.js';

export function SwitchField({ label, ...field }) {
  return (
    <FormField {...field}>
      {({ value, onChange }) => <SwitchInput label={label} value={value} onChange={onChange} />}
    </FormField>
  );
}
