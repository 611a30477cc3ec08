import { useNavigation } from '@react-navigation/native';
import { CADENCES, scheduleSchema } from '@toeboard/core/analytics/schedules.js';
import { useWatch } from 'react-hook-form';
import { ROUTES } from '../../constants/routes.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useDeleteSchedule, useSaveSchedule } from '../../hooks/useSchedules.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { confirm } from '../../services/confirm.js';
import { showErrorToast, showToast } from '../../services/toast.js';
import { ScopeFields, scopeValuesOf } from '../analytics/ScopeFields.js';
import { EmailListField } from '../form/EmailListField.js';
import { FormFooter } from '../form/FormFooter.js';
import { PickerField } from '../form/PickerField.js';
import { TextField } from '../form/TextField.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Screen } from '../ui/Screen.js';

const CADENCE_OPTIONS = Object.entries(CADENCES).map(([value, { label }]) => ({ value, label }));
const BLANK = { name: '', cadence: 'weekly', recipients: [] };

export function ScheduleForm({ title, schedule = BLANK }) {
  const { id, name, cadence, recipients, filterJson } = schedule;
  const navigation = useNavigation();
  const saving = useSaveSchedule();
  const deleting = useDeleteSchedule();
  const { control, formState, submit } = useZodForm(scheduleSchema, {
    name,
    cadence,
    recipients,
    filterJson: scopeValuesOf(filterJson),
  });
  const leave = useLeaveGuard(formState.isDirty);
  const { when, unit } = CADENCES[useWatch({ control, name: 'cadence' })];

  function finish(message) {
    showToast(message);
    leave(() => navigation.popTo(ROUTES.schedules));
  }

  const save = submit(async (fields) => {
    await saving.mutateAsync({ id, ...fields });
    finish('Schedule saved');
  });

  async function remove() {
    const isSure = await confirm({
      title: `Delete ${name}?`,
      message: 'Its recipients will no longer get this report.',
      confirmTitle: 'Delete schedule',
      destructive: true,
    });
    if (!isSure) return;
    await deleting.mutateAsync(schedule).then(() => finish('Schedule deleted'), showErrorToast);
  }

  return (
    <Screen
      title={title}
      footer={
        <FormFooter control={control}>
          {id && (
            <Button
              grow
              variant="danger"
              title="Delete"
              loading={deleting.isPending}
              onPress={remove}
            />
          )}
          <Button grow title="Save" loading={formState.isSubmitting} onPress={save} />
        </FormFooter>
      }
    >
      <TextField control={control} name="name" label="Name" hint="The subject of each mail." />
      <PickerField
        control={control}
        name="cadence"
        label="How often"
        hint={`Sent on ${when}, company time, for the ${unit} before.`}
        options={CADENCE_OPTIONS}
      />
      <EmailListField control={control} name="recipients" label="Recipients" />
      <Card title="What it covers">
        <ScopeFields control={control} prefix="filterJson." />
      </Card>
    </Screen>
  );
}
