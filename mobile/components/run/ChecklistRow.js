import { wasDeficient } from '@toeboard/core/inspections/previousVisit.js';
import { useRun } from '../../hooks/useRun.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { ItemCard } from './ItemCard.js';
import { ItemObservations } from './ItemObservations.js';
import { SectionHeading } from './SectionHeading.js';

/** Picks one row's own facts out of the run, so that only a card whose facts changed is redrawn. */
export function ChecklistRow({ row }) {
  const { results, observationsByRow, previousVisit, isReadOnly, answer } = useRun();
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
  return (
    <ItemCard
      item={row.item}
      result={results.get(row.id)}
      observations={observations}
      wasDeficient={wasDeficient(row.item, previousVisit)}
      isReadOnly={isReadOnly}
      onAnswer={answer}
    />
  );
}
