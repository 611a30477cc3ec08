import { RadioChips } from '../ui/RadioChips.js';
import { FormField } from './FormField.js';

/** One of two or three `options`, all in view. */
export function RadioField({ options, ...field }) {
  return (
    <FormField {...field}>
      {({ value, onChange }) => (
        <RadioChips wrap label={field.label} options={options} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}
