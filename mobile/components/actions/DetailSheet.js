import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';

/** @param {{ form: ReturnType<import('../../hooks/useDetailForm.js').useDetailForm> }} props */
export function DetailSheet({ form, ...sheet }) {
  return (
    <Sheet
      {...sheet}
      visible
      onClose={form.close}
      footer={<Button title="Save" loading={form.isSubmitting} onPress={form.save} />}
    />
  );
}
