import { formatMoment } from '@toeboard/core/dates.js';
import { Platform } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useSentFile } from '../../hooks/useSubmissions.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { DeliveryRow } from './DeliveryRow.js';
import { describeChoices } from './choices.js';

const GET_FILE = Platform.select({
  web: { title: 'Download', icon: 'download-outline' },
  default: { title: 'Share', icon: 'share-outline' },
});

export function SubmissionCard({ submission }) {
  const { timeZone } = useAccount().company;
  const file = useSentFile(submission);
  const sentAt = formatMoment(submission.sentAt, 'MMM d, yyyy, h:mm a', timeZone);
  return (
    <Card
      title={describeChoices(submission)}
      action={
        <Button
          {...GET_FILE}
          variant="link"
          loading={file.isPending}
          onPress={() => file.mutate()}
        />
      }
    >
      <Text variant="detail" color="muted">{`${sentAt} · ${submission.senderName}`}</Text>
      {submission.deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
    </Card>
  );
}
