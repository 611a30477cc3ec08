import { guardClose } from '../../hooks/useLeaveGuard.js';
import { FormError } from '../form/FormError.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';

/** A form that saves to the server. It asks before it closes on unsaved changes. */
export function EditSheet({ title, form, saveTitle = 'Save', onSave, onClose, footer, children }) {
  const { isDirty, isSubmitting } = form.formState;
  return (
    <Sheet
      visible
      title={title}
      onClose={guardClose(isDirty, onClose)}
      footer={
        <>
          <Button title={saveTitle} loading={isSubmitting} onPress={onSave} />
          {footer}
        </>
      }
    >
      {children}
      <FormError control={form.control} />
    </Sheet>
  );
}
