import { severityOf } from '@toeboard/core/inspections/severity.js';
import { Badge } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';

export function FindingBadges({ severity, isRepeat, children }) {
  const { label, tone } = severityOf(severity);
  return (
    <Row wrap gap="xs">
      <Badge label={label} tone={tone} />
      {isRepeat && <Badge label="Repeat" tone="warning" />}
      {children}
    </Row>
  );
}
