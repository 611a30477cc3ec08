import { INSPECTION_STATUSES } from '@toeboard/core/inspections/status.js';
import { ARCHIVED, THIS_MONTH } from '../../constants/inspectionFilters.js';
import { RadioChips } from '../ui/RadioChips.js';

export const STATUS_FILTERS = [
  { value: undefined, label: 'All' },
  { value: THIS_MONTH, label: 'This month' },
  ...Object.entries(INSPECTION_STATUSES).map(([value, { label }]) => ({ value, label })),
  { value: ARCHIVED, label: 'Archived' },
];

export function StatusFilters({ value, onChange }) {
  // The dashboard links to this month's. It is no status, so its chip shows only while chosen.
  const shown = STATUS_FILTERS.filter(
    (filter) => filter.value !== THIS_MONTH || value === THIS_MONTH,
  );
  return <RadioChips label="Status" options={shown} value={value} onChange={onChange} />;
}
