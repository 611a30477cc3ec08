import { confirm } from '../../services/confirm.js';
import { canRetrySend } from '../../utils/canRetrySend.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { describeChoices } from './choices.js';

const QUESTION = {
  title: 'Cancel this send?',
  message: 'The inspection stays as it is, and you can send its report later.',
  confirmTitle: "Don't send",
  cancelTitle: 'Keep it',
  destructive: true,
};

/** A send that is still on this device: waiting for a connection, or refused when it got one. */
export function QueuedSend({ send, onRetry, onDiscard }) {
  const { id, recipients, error } = send;
  const cancel = async () => (await confirm(QUESTION)) && onDiscard(id);
  return (
    <Notice
      tone={error ? 'danger' : 'warning'}
      icon={error ? undefined : 'time-outline'}
      title={error ? 'Not sent' : 'Not sent yet'}
      message={
        error?.message ??
        'It is saved on this device, and goes out by itself once the server can be reached.'
      }
      action={canRetrySend(send) && { title: 'Retry', onPress: () => onRetry(id) }}
      secondaryAction={{ title: 'Cancel send', onPress: cancel }}
    >
      <Text variant="detail">{`${describeChoices(send)}, to ${recipients.join(', ')}`}</Text>
    </Notice>
  );
}
