import { dueDateSchema } from '@toeboard/core/actions/schemas.js';
import { addCalendarDays } from '@toeboard/core/dates.js';
import { useToday } from '../../hooks/useClock.js';
import { useDetailForm } from '../../hooks/useDetailForm.js';
import { DateField } from '../form/DateField.js';
import { FormSheet } from '../form/FormSheet.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

const DAYS_AHEAD = { Today: 0, Tomorrow: 1, 'In a week': 7, 'In two weeks': 14 };

export function DueDateSheet({ dueDate = null, ...sheet }) {
  const today = useToday();
  const form = useDetailForm(dueDateSchema, { dueDate }, sheet);

  return (
    <FormSheet title="Move the date" form={form} onSave={form.save} onClose={sheet.onClose}>
      <ChipRow wrap aria-label="Common dates">
        {Object.entries(DAYS_AHEAD).map(([label, days]) => {
          const date = addCalendarDays(today, days);
          return (
            <Chip
              key={label}
              label={label}
              selected={date === dueDate}
              onPress={() => form.choose({ dueDate: date })}
            />
          );
        })}
      </ChipRow>
      <DateField control={form.control} name="dueDate" label="Due date" />
    </FormSheet>
  );
}
