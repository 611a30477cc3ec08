import { wasDeficient } from '@toeboard/core/inspections/previousVisit.js';
import { useRun, useRunResults } from '../../hooks/useRun.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { ItemCard } from './ItemCard.js';
import { ItemObservations } from './ItemObservations.js';
import { SectionHeading } from './SectionHeading.js';

/** Subscribes to one row's data, so that an answer re-renders only its own card. */
export function ChecklistRow({ row }) {
  const { observationsByRow, previousVisit, isReadOnly, answer } = useRun();
  const result = useRunResults((results) => results.get(row.id));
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
      result={result}
      observations={observations}
      wasDeficient={wasDeficient(row.item, previousVisit)}
      isReadOnly={isReadOnly}
      onAnswer={answer}
    />
  );
}
