import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { FormField } from './FormField.js';

/** One of two or three `options`, all in view. */
export function RadioField({ options, ...field }) {
  return (
    <FormField {...field}>
      {({ value, onChange }) => (
        <ChipRow wrap role="radiogroup" aria-label={field.label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </FormField>
  );
}
