import { siteLabels } from '@toeboard/core/analytics/scope.js';
import { Chart } from './Chart.js';
import { TopCard } from './TopCard.js';

const ROW_HEIGHT = 34;

export function SitesCard({ sites }) {
  const bars = siteLabels(sites).map((label, index) => ({ label, value: sites[index].count }));
  return (
    <TopCard title="Deficiencies by site" rows={bars}>
      {(shown) => (
        <Chart
          kind="bar"
          orientation="horizontal"
          description={shown.map(({ label, value }) => `${label}: ${value}`).join(', ')}
          height={(shown.length + 1) * ROW_HEIGHT}
          data={shown}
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
