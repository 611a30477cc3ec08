import { useRun, useRunResults } from '../../hooks/useRun.js';
import { FILTERS } from '../../utils/checklistRows.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

/** @param {{ value: string, onChoose: (filter: { name: string, items: object[] }) => void }} props */
export function FilterChips({ value, onChoose }) {
  const { items } = useRun();
  const results = useRunResults();

  return (
    <ChipRow wrap aria-label="Show">
      {Object.entries(FILTERS).map(([name, { label, keeps }]) => {
        const matchingItems = items.filter(({ id }) => keeps(results.get(id)));
        return (
          <Chip
            key={name}
            label={name === 'all' ? label : `${label} ${matchingItems.length}`}
            selected={name === value}
            onPress={() => onChoose({ name, items: matchingItems })}
          />
        );
      })}
    </ChipRow>
  );
}
