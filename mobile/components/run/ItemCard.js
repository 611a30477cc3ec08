import { RESULTS } from '@toeboard/core/inspections/results.js';
import { memo } from 'react';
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

export const ItemCard = memo(function ItemCard({
  item,
  result,
  observations = [],
  wasDeficient,
  isReadOnly,
  onAnswer,
}) {
  const isDeficient = result === 'deficient';

  return (
    <Card>
      <Text variant="question">{item.question}</Text>
      <Row wrap spread>
        <ExternalLink url={item.standardUrl} label={item.standardCode} />
        {wasDeficient && !result && <Badge tone="warning" label="Deficient last visit" />}
      </Row>
      <ChoiceButtons
        label={item.question}
        options={ANSWERS}
        value={result}
        disabled={isReadOnly}
        onChoose={(chosen) => onAnswer({ item, result, observations }, chosen)}
      />
      {(isDeficient || observations.length > 0) && (
        <ItemObservations
          item={item}
          observations={observations}
          isRepeat={isDeficient && wasDeficient}
        />
      )}
    </Card>
  );
});
