import { useSends } from '../../hooks/useSends.js';
import { confirm } from '../../services/confirm.js';
import { canRetrySend } from '../../utils/canRetrySend.js';
import { FailureCard } from './FailureCard.js';

export function FailedSend({ send }) {
  const { retry, discard } = useSends(send.inspectionId);

  async function askToDiscard() {
    const isSure = await confirm({
      title: 'Discard this send?',
      message: 'The inspection stays, and you can send its report again.',
      confirmTitle: 'Discard',
      destructive: true,
    });
    if (isSure) await discard(send.id);
  }

  return (
    <FailureCard
      failure={send}
      what={send.request.kind === 'courtesy' ? 'Courtesy copy not sent' : 'Report not sent'}
      buttons={[
        { title: 'Discard', variant: 'danger', onPress: askToDiscard },
        canRetrySend(send) && { title: 'Retry', onPress: () => retry(send.id) },
      ]}
    />
  );
}
