import { INSPECTION_STATUSES } from '@toeboard/core/inspections/status.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

export const ARCHIVED = 'archived';

export const STATUS_FILTERS = [
  { value: undefined, label: 'All' },
  ...Object.entries(INSPECTION_STATUSES).map(([value, { label }]) => ({ value, label })),
  { value: ARCHIVED, label: 'Archived' },
];

export function StatusFilters({ value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label="Status">
      {STATUS_FILTERS.map((filter) => (
        <Chip
          key={filter.label}
          role="radio"
          label={filter.label}
          selected={filter.value === value}
          onPress={() => onChange(filter.value)}
        />
      ))}
    </ChipRow>
  );
}
