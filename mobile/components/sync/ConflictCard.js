import { useDisclosure } from '../../hooks/useDisclosure.js';
import { kindOf, siteNameOf } from '../../utils/describeRecord.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { ConflictSheet } from './ConflictSheet.js';

export function ConflictCard({ conflict }) {
  const comparison = useDisclosure();
  const { inspection, copy, winnerName } = conflict;
  const later = winnerName ? `A later edit by ${winnerName}` : 'A later edit';

  return (
    <Card>
      <Text variant="strong">{`${siteNameOf(inspection)} · ${kindOf(copy)}`}</Text>
      <Text variant="detail" color="muted">
        {`${later} replaced yours. Your version has been kept.`}
      </Text>
      <Button
        variant="secondary"
        icon="git-compare-outline"
        title="Compare"
        onPress={comparison.open}
      />
      {comparison.visible && <ConflictSheet conflict={conflict} onClose={comparison.close} />}
    </Card>
  );
}
