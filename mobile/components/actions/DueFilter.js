import { weekEndOf } from '@toeboard/core/actions/dueDates.js';
import { dueRangeSchema } from '@toeboard/core/actions/schemas.js';
import { addCalendarDays, formatDate } from '@toeboard/core/dates.js';
import { isEqual, uniq } from 'es-toolkit';
import { useToday } from '../../hooks/useClock.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { DateField } from '../form/DateField.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

const ANY_DATE = { dueFrom: null, dueTo: null };

const presetsFor = (today) =>
  Object.entries({
    'Due today': today,
    'Due this week': weekEndOf(today),
    'Due within 30 days': addCalendarDays(today, 30),
  }).map(([label, dueTo]) => ({ label, range: { dueFrom: today, dueTo } }));

function describeRange(range, today) {
  const preset = presetsFor(today).find((one) => isEqual(one.range, range));
  if (preset) return preset.label;
  const [from, to] = [range.dueFrom, range.dueTo].map((date) => date && formatDate(date, today));
  if (from && to) return `Due ${uniq([from, to]).join(' to ')}`;
  return from ? `Due from ${from}` : `Due by ${to}`;
}

function RangeSheet({ range, today, onChange, onClose }) {
  const form = useZodForm(dueRangeSchema, range);

  function choose(chosen) {
    onClose();
    onChange(chosen);
  }

  return (
    <Sheet
      visible
      title="Due date"
      onClose={onClose}
      footer={<Button title="Show actions" onPress={form.submit(choose)} />}
    >
      <ChipRow wrap aria-label="Common ranges">
        {[{ label: 'Any date', range: ANY_DATE }, ...presetsFor(today)].map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={isEqual(preset.range, range)}
            onPress={() => choose(preset.range)}
          />
        ))}
      </ChipRow>
      <DateField clearable control={form.control} name="dueFrom" label="From" />
      <DateField clearable control={form.control} name="dueTo" label="To" />
    </Sheet>
  );
}

export function DueFilter({ dueFrom = null, dueTo = null, onChange }) {
  const today = useToday();
  const sheet = useDisclosure();
  const range = { dueFrom, dueTo };
  const isSet = !isEqual(range, ANY_DATE);

  return (
    <>
      <Chip
        label={isSet ? describeRange(range, today) : 'Due date'}
        endIcon="chevron-down"
        selected={isSet}
        onPress={sheet.open}
      />
      {sheet.visible && (
        <RangeSheet range={range} today={today} onChange={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
