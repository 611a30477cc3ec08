import { guardClose } from './useLeaveGuard.js';
import { useZodForm } from './useZodForm.js';

/**
 * The form of a sheet that changes one detail. It closes once saved, and asks before it drops
 * what was entered.
 * @param {{ onSave: (values: object) => Promise<boolean>, onClose: () => void }} sheet
 */
export function useDetailForm(schema, defaultValues, { onSave, onClose }) {
  const form = useZodForm(schema, defaultValues);
  const { isDirty, isSubmitting } = form.formState;
  const choose = async (values) => (await onSave(values)) && onClose();

  return {
    control: form.control,
    isSubmitting,
    /** Saves these values in place of the form's. */
    choose,
    save: form.submit(choose),
    close: guardClose(isDirty, onClose),
  };
}
