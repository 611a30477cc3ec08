import { wasDeficient } from '@toeboard/core/inspections/previousVisit.js';
import { FindingBadges } from '../observation/FindingBadges.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** A finding as the report will state it. */
export function FindingCard({ finding, previousVisit, ...card }) {
  const { number, item, observation, severity, isDeficiency, photos } = finding;

  return (
    <Card {...card}>
      <Row wrap spread>
        <FindingBadges
          severity={severity}
          isRepeat={isDeficiency && wasDeficient(item, previousVisit)}
        />
        <Text variant="detail" color="muted">
          {isDeficiency ? item.standardCode : 'Not scored'}
        </Text>
      </Row>
      <Text variant="strong">{`${number}. ${item?.question ?? 'General observation'}`}</Text>
      {Boolean(observation?.notes) && <Text>{observation.notes}</Text>}
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo) => (
            <Thumbnail key={photo.id} photo={photo} size={72} />
          ))}
        </Row>
      )}
      {Boolean(observation?.recommendation) && (
        <Text variant="detail" color="muted">
          {`Recommendation: ${observation.recommendation}`}
        </Text>
      )}
    </Card>
  );
}
