import { RANKINGS } from '@toeboard/core/analytics/filter.js';
import { formatScore } from '@toeboard/core/inspections/score.js';
import { counted, formatCount } from '@toeboard/core/words.js';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/scales.js';
import { Row } from '../ui/Row.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { TopCard } from './TopCard.js';

const OPTIONS = Object.entries(RANKINGS).map(([value, label]) => ({ value, label }));

function Place({ place, name, client, inspectionCount, criticalCount, averageScore }) {
  const counts = [counted(inspectionCount, 'inspection'), `${formatCount(criticalCount)} critical`];
  return (
    <Row top gap="md" style={styles.row}>
      <Text variant="strong" color="muted" style={styles.number}>
        {place}
      </Text>
      <Stack grow gap="none">
        <Text>{name}</Text>
        {[client, counts.join(' · ')].filter(Boolean).map((line) => (
          <Text key={line} variant="detail" color="muted">
            {line}
          </Text>
        ))}
      </Stack>
      <Text variant="strong" style={styles.number}>
        {formatScore(averageScore)}
      </Text>
    </Row>
  );
}

export function RankingCard({ ranking, rankBy, onRankBy }) {
  return (
    <TopCard
      title="Ranking"
      rows={ranking}
      header={
        <SegmentedControl label="Rank by" options={OPTIONS} value={rankBy} onChange={onRankBy} />
      }
    >
      {(shown) => shown.map((row, index) => <Place key={row.id} place={index + 1} {...row} />)}
    </TopCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
