import { guardClose } from '../../hooks/useLeaveGuard.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { FormError } from './FormError.js';

/** A sheet for a `useZodForm` form. It asks before it closes on unsaved changes. */
export function FormSheet({ title, form, saveTitle = 'Save', onSave, onClose, footer, children }) {
  const { isDirty, isSubmitting } = form.formState;
  return (
    <Sheet
      visible
      title={title}
      onClose={guardClose(isDirty, onClose)}
      footer={
        <>
          <FormError control={form.control} />
          <Button title={saveTitle} loading={isSubmitting} onPress={onSave} />
          {footer}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
