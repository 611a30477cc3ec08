import { CADENCES } from '@toeboard/core/analytics/schedules.js';
import { describeScope } from '@toeboard/core/analytics/scope.js';
import { counted } from '@toeboard/core/words.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { useSendSchedule } from '../../hooks/useSchedules.js';
import { showToast } from '../../services/toast.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { ValueRow } from '../ui/ValueRow.js';

export function ScheduleCard({ schedule, scopeOptions, onEdit }) {
  const { name, cadence, recipients, filterJson, nextRunAt, failures } = schedule;
  const describeMoment = useDescribeMoment();
  const sending = useSendSchedule();
  const send = () =>
    sending.mutate(schedule, {
      onSuccess: () => showToast(`On its way to ${counted(recipients.length, 'recipient')}`),
    });

  return (
    <Card title={name} action={<Badge tone="primary" label={CADENCES[cadence].label} />}>
      <ValueRow label="Next report" value={describeMoment(nextRunAt)} />
      <ValueRow label="To" value={recipients.join('\n') || 'Nobody'} />
      {describeScope(filterJson, scopeOptions).map(({ label, value }) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
      {failures.map(({ email, reason }) => (
        <Notice key={email} tone="danger" title={`Not sent to ${email}`} message={reason} />
      ))}
      {sending.error && <Notice tone="danger" title="Not sent" message={sending.error.message} />}
      <Row gap="md">
        <Button
          grow
          variant="secondary"
          title="Edit"
          aria-label={`Edit ${name}`}
          onPress={onEdit}
        />
        <Button
          grow
          variant="secondary"
          title="Send now"
          aria-label={`Send now: ${name}`}
          loading={sending.isPending}
          onPress={send}
        />
      </Row>
    </Card>
  );
}
