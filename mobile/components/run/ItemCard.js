import { wasDeficient } from '@toeboard/core/inspections/previousVisit.js';
import { RESULTS } from '@toeboard/core/inspections/results.js';
import { memo } from 'react';
import { useRun, useRunResults } from '../../hooks/useRun.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { ExternalLink } from '../ui/ExternalLink.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { ChoiceButtons } from './ChoiceButtons.js';
import { ItemObservations } from './ItemObservations.js';

const ICONS = { compliant: 'checkmark', deficient: 'warning-outline', na: 'remove' };
const ANSWERS = Object.entries(RESULTS).map(([value, answer]) => ({
  ...answer,
  value,
  icon: ICONS[value],
}));

function LastVisitBadge({ item }) {
  const isAnswered = useRunResults((results) => results.has(item.id));
  return isAnswered ? null : <Badge tone="warning" label="Deficient last visit" />;
}

function ItemAnswer({ item, observations = [], wasDeficientLastVisit }) {
  const { isReadOnly, answer } = useRun();
  const result = useRunResults((results) => results.get(item.id));
  const isDeficient = result === 'deficient';

  return (
    <>
      <ChoiceButtons
        label={item.question}
        options={ANSWERS}
        value={result}
        disabled={isReadOnly}
        onChoose={(chosen) => answer({ item, result, observations }, chosen)}
      />
      {(isDeficient || observations.length > 0) && (
        <ItemObservations
          item={item}
          observations={observations}
          isRepeat={isDeficient && wasDeficientLastVisit}
        />
      )}
    </>
  );
}

/** Only the parts that show the item's result subscribe to it. */
export const ItemCard = memo(function ItemCard({ item, observations }) {
  const { previousVisit } = useRun();
  const wasDeficientLastVisit = wasDeficient(item, previousVisit);

  return (
    <Card>
      <Text variant="question">{item.question}</Text>
      <Row wrap spread>
        <ExternalLink url={item.standardUrl} label={item.standardCode} />
        {wasDeficientLastVisit && <LastVisitBadge item={item} />}
      </Row>
      <ItemAnswer
        item={item}
        observations={observations}
        wasDeficientLastVisit={wasDeficientLastVisit}
      />
    </Card>
  );
});
