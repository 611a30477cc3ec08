import { counted } from '@toeboard/core/words.js';
import { useChecklist } from '../../hooks/useChecklists.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useRefusals } from '../../hooks/useSync.js';
import { confirm } from '../../services/confirm.js';
import { kindOf } from '../../utils/describeRecord.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { FailureCard } from './FailureCard.js';
import { RecordVersion } from './RecordVersion.js';

function RefusedRecords({ records, inspection }) {
  const items = useChecklist(inspection?.checklistId).data?.items;
  return records.map((record) => (
    <RecordVersion
      key={record.id}
      record={record}
      title={kindOf(record)}
      subtitle={items?.find(({ id }) => id === record.itemId)?.question}
    />
  ));
}

/** An inspection's records that were refused for one reason. They can be read until discarded. */
export function RefusedWork({ refusal }) {
  const { records, isDeletion, canRetry } = refusal;
  const { retry, discard } = useRefusals();
  const review = useDisclosure();
  const ids = records.map(({ id }) => id);
  const changes = counted(records.length, 'change');

  async function askToDiscard() {
    const isSure = await confirm({
      title: `Discard ${changes}?`,
      message: 'This work is only on this device, so it cannot be brought back.',
      confirmTitle: 'Discard',
      destructive: true,
    });
    if (isSure) await discard(ids);
  }

  if (isDeletion) {
    const buttons = [{ title: 'Dismiss', onPress: () => discard(ids) }];
    const what = `${records.length > 1 ? counted(records.length, 'item') : kindOf(records[0])} not deleted`;
    return <FailureCard failure={refusal} what={what} buttons={buttons} />;
  }
  return (
    <>
      <FailureCard
        failure={refusal}
        what={`${changes} kept on this device`}
        buttons={[
          { title: 'Review', onPress: review.open },
          canRetry && { title: 'Retry', onPress: () => retry(ids[0]) },
        ]}
      />
      <Sheet
        visible={review.visible}
        title="Not backed up"
        onClose={review.close}
        footer={<Button variant="danger" title={`Discard ${changes}`} onPress={askToDiscard} />}
      >
        <RefusedRecords records={records} inspection={refusal.inspection} />
      </Sheet>
    </>
  );
}
