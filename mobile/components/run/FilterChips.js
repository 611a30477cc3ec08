import { useRun } from '../../hooks/useRun.js';
import { FILTERS } from '../../utils/checklistRows.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

export function FilterChips({ value, onChoose }) {
  const { items, results } = useRun();
  const countOf = (keeps) => items.filter(({ id }) => keeps(results.get(id))).length;

  return (
    <ChipRow wrap aria-label="Show">
      {Object.entries(FILTERS).map(([name, { label, keeps }]) => (
        <Chip
          key={name}
          label={name === 'all' ? label : `${label} ${countOf(keeps)}`}
          selected={name === value}
          onPress={() => onChoose(name)}
        />
      ))}
    </ChipRow>
  );
}
