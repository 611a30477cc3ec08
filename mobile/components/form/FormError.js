import { useFormState } from 'react-hook-form';
import { Notice } from '../ui/Notice.js';

/** Why the last submit failed, when no one field is to blame. */
export function FormError({ control, onRetry }) {
  const error = useFormState({ control }).errors.root?.submit;
  if (!error) return null;
  if (error.type !== 'unreachable') return <Notice tone="danger" title={error.message} />;
  return (
    <Notice
      tone="danger"
      icon="cloud-offline"
      title={error.message}
      message="Check your connection. What you typed is still here."
      action={onRetry && { title: 'Retry', onPress: onRetry }}
    />
  );
}
