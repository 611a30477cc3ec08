import { useLeaveGuard } from './useLeaveGuard.js';
import { useZodForm } from './useZodForm.js';

/**
 * The form of a screen that stays open after a save. Untouched fields follow `stored`, so that a
 * device whose copy was old when the screen opened does not save that over a colleague's change.
 */
export function useSettingsForm(schema, stored, onSave) {
  const form = useZodForm(schema, stored, {
    values: stored,
    resetOptions: { keepDirtyValues: true },
  });
  useLeaveGuard(form.formState.isDirty);
  const save = form.submit(async (values) => {
    await onSave(values);
    form.reset(values, { keepDirtyValues: false });
  });
  return { form, save };
}
