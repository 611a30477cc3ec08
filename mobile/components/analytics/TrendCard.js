import { trendLabels } from '@toeboard/core/analytics/periods.js';
import { formatScore } from '@toeboard/core/inspections/score.js';
import { formatCount } from '@toeboard/core/words.js';
import { round } from 'es-toolkit';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { Chart } from './Chart.js';

const SERIES = [{ yKey: 'value', label: 'Average score' }];

export function TrendCard({ analytics }) {
  const { trend, criticalCount } = analytics;
  const points = trendLabels(analytics)
    .map((label, index) => ({ label, value: trend[index].averageScore }))
    .filter(({ value }) => value !== null);
  const lowest = Math.min(...points.map(({ value }) => value));
  const readings = points.map(({ label, value }) => `${label}: ${formatScore(value)}`);

  return (
    <Card
      title="Score trend"
      action={
        criticalCount > 0 && (
          <Badge tone="danger" label={`${formatCount(criticalCount)} critical`} />
        )
      }
    >
      {points.length === 0 ? (
        <Text color="muted">None of these inspections has a scored item.</Text>
      ) : (
        <Chart
          kind="line"
          description={`Average score. ${readings.join(', ')}`}
          height={170}
          data={points}
          series={SERIES}
          yDomain={[Math.max(0, Math.ceil(lowest / 20) * 20 - 20), 100]}
          formatYLabel={(score) => String(round(score, 1))}
          showHorizontalGridLines
          labelStrategy="skip"
          legend={false}
          interaction="tap"
          tooltip
        />
      )}
    </Card>
  );
}
