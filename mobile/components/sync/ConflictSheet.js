import { compact } from 'es-toolkit';
import { useConflicts } from '../../hooks/useConflicts.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { useInspection } from '../../hooks/useInspection.js';
import { showToast } from '../../services/toast.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { LoadingState } from '../ui/LoadingState.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { RecordVersion } from './RecordVersion.js';

/** The user's version of a record beside the one that stands, to choose between. */
export function ConflictSheet({ conflict, onClose }) {
  const { copy, winner, winnerName } = conflict;
  const { restore, dismiss } = useConflicts();
  const describeMoment = useDescribeMoment();
  // This also fetches an older inspection, and with it the version that stands.
  const { data, isPending, error } = useInspection(conflict.inspectionId);
  const subject =
    data?.checklist.items.find(({ id }) => id === copy.itemId)?.question ?? copy.title;
  const byline = (name, { updatedAt }) => compact([name, describeMoment(updatedAt)]).join(', ');

  async function putMineBack() {
    if (await restore(conflict)) showToast('Your version is back.');
  }

  const footer = (
    <>
      {winner && <Button variant="secondary" title="Restore my version" onPress={putMineBack} />}
      <Button title="Keep current version" onPress={() => dismiss(conflict)} />
    </>
  );
  return (
    <Sheet visible title="Compare versions" onClose={onClose} footer={footer}>
      {Boolean(subject) && <Text variant="question">{subject}</Text>}
      {winner && (
        <RecordVersion
          title="Current version"
          subtitle={byline(winnerName, winner)}
          record={winner}
          rival={copy}
        />
      )}
      {!winner && isPending && <LoadingState />}
      {!winner && !isPending && <Notice message={error?.message ?? 'It has since been deleted.'} />}
      <RecordVersion
        title="Your version"
        subtitle={byline('You', copy)}
        record={copy}
        rival={winner}
      />
    </Sheet>
  );
}
