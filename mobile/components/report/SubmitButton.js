import { Button } from '../ui/Button.js';

export function SubmitButton({ sending }) {
  const isSubmitting = sending.isPending && sending.variables === 'full';
  return (
    <Button
      grow={3}
      title={isSubmitting ? 'Sending…' : 'Submit'}
      disabled={sending.isPending}
      loading={isSubmitting}
      onPress={() => sending.mutate('full')}
    />
  );
}
