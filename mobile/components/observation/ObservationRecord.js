import { FindingAction } from '../actions/FindingAction.js';
import { Field } from '../form/Field.js';
import { PhotoTiles } from '../photo/PhotoTiles.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { FindingBadges } from './FindingBadges.js';
import { ObservationFrame } from './ObservationFrame.js';

/** An observation of a finished inspection, which can be read but not changed. */
export function ObservationRecord({ observationId, ...frame }) {
  const { observation, photos } = frame.finding;
  const written = Object.entries({
    Notes: observation.notes,
    'Contributing factors': observation.contributingFactors.join(', '),
    Recommendation: observation.recommendation,
  }).filter(([, text]) => text);

  return (
    <ObservationFrame {...frame} footer={<Button grow title="Done" onPress={frame.onBack} />}>
      <Card>
        <Stack>
          <FindingBadges severity={observation.severity} />
          {photos.length > 0 && (
            <Row wrap>
              <PhotoTiles
                inspectionId={observation.inspectionId}
                observationId={observationId}
                photos={photos}
              />
            </Row>
          )}
          {written.map(([label, text]) => (
            <Field key={label} label={label}>
              <Text selectable>{text}</Text>
            </Field>
          ))}
        </Stack>
      </Card>
      <FindingAction inspection={frame.content.inspection} finding={frame.finding} />
    </ObservationFrame>
  );
}
