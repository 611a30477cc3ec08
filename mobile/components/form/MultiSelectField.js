import { xor } from 'es-toolkit';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { FormField } from './FormField.js';

export function MultiSelectField({ options, ...field }) {
  return (
    <FormField {...field}>
      {({ value, onChange }) => (
        <ChipRow wrap aria-label={field.label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              selected={value.includes(option.value)}
              onPress={() => onChange(xor(value, [option.value]))}
            />
          ))}
        </ChipRow>
      )}
    </FormField>
  );
}
