import { useController } from 'react-hook-form';
import { Field } from './Field.js';

// The error of a list may be that of one of its entries.
const messageOf = (error) => (Array.isArray(error) ? error.find(Boolean) : error)?.message;

/** Ties a control to a form. `children` gets react-hook-form's field, and whether it is invalid. */
export function FormField({ control, name, label, hint, children }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={messageOf(fieldState.error)}>
      {children(field, fieldState.invalid)}
    </Field>
  );
}
