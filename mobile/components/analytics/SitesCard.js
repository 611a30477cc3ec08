import { siteLabels } from '@toeboard/core/analytics/scope.js';
import { formatCount, shortened } from '@toeboard/core/words.js';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/scales.js';
import { Chart } from './Chart.js';
import { TopCard } from './TopCard.js';

const ROW_HEIGHT = 30;
const LONGEST_LABEL = 21;
// Leaves room for the count after the longest bar.
const HEADROOM = 1.2;

export function SitesCard({ sites }) {
  const bars = siteLabels(sites).map((label, index) => ({ label, value: sites[index].count }));
  return (
    <TopCard title="Deficiencies by site" rows={bars}>
      {(shown) => (
        <Chart
          kind="bar"
          orientation="horizontal"
          description={shown.map(({ label, value }) => `${label}: ${value}`).join(', ')}
          height={(shown.length + 2) * ROW_HEIGHT}
          style={styles.chart}
          data={shown}
          yDomain={[0, shown[0].value * HEADROOM]}
          formatXLabel={(label) => shortened(label, LONGEST_LABEL)}
          formatYLabel={formatCount}
          showValuesOnTopOfBars
          showXAxisLabels={false}
          showHorizontalGridLines={false}
          barRadius={3}
          barWidthRatio={0.5}
          legend={false}
        />
      )}
    </TopCard>
  );
}

const styles = StyleSheet.create({
  // The library keeps room for an axis even when it is hidden.
  chart: { marginTop: -SPACE.lg, marginBottom: -SPACE.xl - SPACE.sm },
});
