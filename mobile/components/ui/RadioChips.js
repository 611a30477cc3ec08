import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';

/**
 * A radio group of chips. Other props go to the ChipRow.
 * @param {{ options: { value: unknown, label: string, icon?: string | false }[] }} props
 */
export function RadioChips({ label, options, value, onChange, ...rowProps }) {
  return (
    <ChipRow {...rowProps} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
