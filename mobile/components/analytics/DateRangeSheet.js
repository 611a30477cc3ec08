import { dateRangeSchema } from '@toeboard/core/analytics/filter.js';
import { useToday } from '../../hooks/useClock.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { DateField } from '../form/DateField.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';

export function DateRangeSheet({ filter, onChange, onClose }) {
  const today = useToday();
  const form = useZodForm(dateRangeSchema, { from: filter.from ?? null, to: filter.to ?? today });
  const apply = form.submit(({ from, to }) => {
    onClose();
    onChange({ from, to, range: from || to ? null : 'all' });
  });

  return (
    <Sheet
      visible
      title="Custom range"
      onClose={onClose}
      footer={<Button title="Apply" onPress={apply} />}
    >
      <DateField control={form.control} name="from" label="First day" clearable />
      <DateField control={form.control} name="to" label="Last day" clearable />
    </Sheet>
  );
}
