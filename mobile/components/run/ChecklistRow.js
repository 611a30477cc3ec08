import { useRun } from '../../hooks/useRun.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { ItemCard } from './ItemCard.js';
import { ItemObservations } from './ItemObservations.js';
import { SectionHeading } from './SectionHeading.js';

export function ChecklistRow({ row }) {
  const { observationsByRow } = useRun();
  const observations = observationsByRow[row.id];

  if (row.kind === 'heading') return <SectionHeading section={row.opens} />;
  if (row.kind === 'general') {
    return (
      <Card>
        <Text variant="detail" color="muted">
          These are in the report, but not in the score.
        </Text>
        {observations && <ItemObservations observations={observations} />}
      </Card>
    );
  }
  return <ItemCard item={row.item} observations={observations} />;
}
