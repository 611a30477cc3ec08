import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { siteNameOf } from '../../utils/describeRecord.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/**
 * Something that the server did not take, why, and what can be done.
 * @param {object} props
 * @param {{ inspection: object | null, error: object }} props.failure
 * @param {(object | false)[]} props.buttons The props of each.
 */
export function FailureCard({ failure, what, picture, buttons }) {
  return (
    <Card>
      <Row gap="md">
        {picture}
        <View style={layout.fill}>
          <Text variant="strong">{siteNameOf(failure.inspection)}</Text>
          <Text variant="detail" color="muted">
            {what}
          </Text>
        </View>
      </Row>
      <Notice tone="danger" message={failure.error.message} />
      <Row>
        {buttons.filter(Boolean).map((button) => (
          <Button key={button.title} variant="secondary" grow {...button} />
        ))}
      </Row>
    </Card>
  );
}
