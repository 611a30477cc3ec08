import { useZodForm } from './useZodForm.js';

/**
 * The `useZodForm` of a sheet that changes one detail and closes once it is saved.
 * @param {{ onSave: (values: object) => Promise<boolean>, onClose: () => void }} sheet
 */
export function useDetailForm(schema, defaultValues, { onSave, onClose }) {
  const form = useZodForm(schema, defaultValues);
  const choose = async (values) => (await onSave(values)) && onClose();

  return {
    ...form,
    /** Saves these values in place of the form's. */
    choose,
    save: form.submit(choose),
  };
}
