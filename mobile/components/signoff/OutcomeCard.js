import { formatScore } from '@toeboard/core/inspections/score.js';
import { CRITICAL, SEVERITIES } from '@toeboard/core/inspections/severity.js';
import { counted } from '@toeboard/core/words.js';
import { countBy } from 'es-toolkit';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

const WORST_FIRST = [...SEVERITIES].reverse();

/** The score, the coverage and the findings by severity. Criticals are counted even at none. */
export function OutcomeCard({ summary, findings, children }) {
  const counts = countBy(findings, ({ severity }) => severity);

  return (
    <Card>
      <Row>
        <View style={layout.fill}>
          <Text variant="strong">{counted(findings.length, 'finding')}</Text>
          <Text variant="detail" color="muted">
            {`${summary.answeredCount} of ${summary.itemCount} answered`}
          </Text>
        </View>
        <Text variant="figure">{formatScore(summary.score)}</Text>
      </Row>
      <Row wrap>
        {WORST_FIRST.filter(({ level }) => counts[level] || level === CRITICAL).map(
          ({ level, label, tone }) => (
            <Badge
              key={level}
              tone={counts[level] ? tone : 'neutral'}
              label={`${counts[level] ?? 0} ${label.toLowerCase()}`}
            />
          ),
        )}
      </Row>
      {children}
    </Card>
  );
}
