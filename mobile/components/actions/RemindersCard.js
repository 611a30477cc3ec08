import { useReminders } from '../../hooks/useReminders.js';
import { Field } from '../form/Field.js';
import { SwitchInput } from '../form/SwitchInput.js';
import { Card } from '../ui/Card.js';

export function RemindersCard() {
  const { isOn, setOn, error } = useReminders();
  return (
    <Card>
      <Field
        hint="One email in the morning, when actions of yours are due or overdue."
        error={error?.message}
      >
        <SwitchInput
          label="Daily reminders"
          value={Boolean(isOn)}
          disabled={isOn === undefined}
          onChange={setOn}
        />
      </Field>
    </Card>
  );
}
