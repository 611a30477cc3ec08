import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

function showRefusal(form, error) {
  const values = form.getValues();
  const refused = Object.entries(error.details?.fields ?? {}).filter(
    ([path]) => path.split('.')[0] in values,
  );
  refused.forEach(([path, message], index) =>
    form.setError(path, { message }, { shouldFocus: index === 0 }),
  );
  if (refused.length === 0) {
    form.setError('root.submit', { type: error.code, message: error.message });
  }
}

/**
 * react-hook-form's `useForm`, checked by a zod schema, with two more methods:
 * - `submit(save)` makes a handler that shows what `save` throws beside the fields it names, or
 *   else in `FormError`.
 * - `leadsTo(name)` gives the props of a text field whose return key moves on to that one.
 */
export function useZodForm(schema, defaultValues, options) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, ...options });

  const submit = (save) =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        showRefusal(form, error);
      }
    });

  const leadsTo = (name) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  return { ...form, submit, leadsTo };
}
