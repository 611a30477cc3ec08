import { NO_DEFICIENCIES } from '@toeboard/core/analytics/wording.js';
import { formatScore } from '@toeboard/core/inspections/score.js';
import { formatCount } from '@toeboard/core/words.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Row } from '../ui/Row.js';
import { StatTile } from '../ui/StatTile.js';
import { RankingCard } from './RankingCard.js';
import { SitesCard } from './SitesCard.js';
import { StandardsCard } from './StandardsCard.js';
import { TrendCard } from './TrendCard.js';

export function Results({ analytics, onChange }) {
  const { averageScore, inspectionCount, deficiencyCount } = analytics;
  return (
    <>
      <Row wrap>
        <StatTile fit label="Avg. score" value={formatScore(averageScore)} />
        <StatTile fit label="Inspections" value={formatCount(inspectionCount)} />
        <StatTile fit label="Deficiencies" value={formatCount(deficiencyCount)} />
      </Row>
      <TrendCard analytics={analytics} />
      {deficiencyCount === 0 ? (
        <Card>
          <EmptyState
            icon="shield-checkmark-outline"
            title={NO_DEFICIENCIES}
            message="Nothing that these filters cover was marked deficient."
          />
        </Card>
      ) : (
        <>
          <StandardsCard
            standards={analytics.topStandards}
            onChoose={(standard) => onChange({ standard })}
          />
          <SitesCard sites={analytics.bySite} />
        </>
      )}
      <RankingCard
        ranking={analytics.ranking}
        rankBy={analytics.rankBy}
        onRankBy={(rankBy) => onChange({ rankBy })}
      />
    </>
  );
}
