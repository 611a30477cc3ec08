import { layout } from '../../styles/layout.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

const BENEFITS = [
  'Unlimited inspections, photos and reports',
  'Works offline',
  'Your logo, cover letter and more templates',
];

export function FullPlanCard({ inset }) {
  return (
    <Card inset={inset} title="The full plan">
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap="md">
          <Icon name="checkmark-circle" color="success" />
          <Text style={layout.fill}>{benefit}</Text>
        </Row>
      ))}
    </Card>
  );
}
