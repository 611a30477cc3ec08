import { describeScope } from '@toeboard/core/analytics/scope.js';
import { describeRange } from '@toeboard/core/analytics/wording.js';
import { useScopeOptions } from '../../hooks/useAnalytics.js';
import { useToday } from '../../hooks/useClock.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { CUSTOM_RANGE, DATE_RANGES } from '../../utils/dateRanges.js';
import { ChipMenu } from '../modal/ChipMenu.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { Stack } from '../ui/Stack.js';
import { DateRangeSheet } from './DateRangeSheet.js';
import { ScopeSheet } from './ScopeSheet.js';

const PRESETS = Object.entries(DATE_RANGES).map(([value, { label }]) => ({ value, label }));

export function FilterBar({ range, filter, onChange }) {
  const options = useScopeOptions();
  const today = useToday();
  const dates = useDisclosure();
  const scope = useDisclosure();
  const customLabel = range === CUSTOM_RANGE ? describeRange(filter, today) : 'Custom range';
  const isSiteListed = options.site.some(({ value }) => value === filter.site);
  const others = describeScope({ ...filter, site: !isSiteListed && filter.site }, options);

  const chooseRange = (chosen) =>
    chosen === CUSTOM_RANGE ? dates.open() : onChange({ range: chosen, from: null, to: null });

  return (
    <Stack gap="none">
      <ChipRow aria-label="Filters">
        <ChipMenu
          label="Date range"
          options={[...PRESETS, { value: CUSTOM_RANGE, label: customLabel }]}
          value={range}
          onChange={chooseRange}
        />
        <ChipMenu
          label="Site"
          anyLabel="Any site"
          options={options.site}
          value={filter.site}
          onChange={(site) => onChange({ site })}
        />
        <Chip label="More filters" onPress={scope.open} />
      </ChipRow>
      {others.length > 0 && (
        <ChipRow aria-label="More filters in use">
          {others.map(({ name, label, value }) => (
            <Chip
              key={name}
              selected
              label={value}
              aria-label={`Remove filter ${label}: ${value}`}
              endIcon="close"
              onPress={() => onChange({ [name]: null })}
            />
          ))}
        </ChipRow>
      )}
      {dates.visible && (
        <DateRangeSheet filter={filter} onChange={onChange} onClose={dates.close} />
      )}
      {scope.visible && <ScopeSheet filter={filter} onChange={onChange} onClose={scope.close} />}
    </Stack>
  );
}
