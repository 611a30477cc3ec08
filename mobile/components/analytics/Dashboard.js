import { useNavigation } from '@react-navigation/native';
import { formatScore } from '@toeboard/core/inspections/score.js';
import { formatCount } from '@toeboard/core/words.js';
import { THIS_MONTH } from '../../constants/inspectionFilters.js';
import { ROUTES } from '../../constants/routes.js';
import { useDashboard } from '../../hooks/useAnalytics.js';
import { joinPhrases } from '../../utils/lineBreaks.js';
import { Row } from '../ui/Row.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { StatTile } from '../ui/StatTile.js';
import { StaleNotice } from './StaleNotice.js';

/** The tiles keep their place while they load, so the menu below never moves under a thumb. */
export function Dashboard() {
  const navigation = useNavigation();
  const query = useDashboard();
  const { data } = query;
  const countOf = (name) => (data ? formatCount(data[name]) : '—');
  const opens = (tab, params) => () => navigation.navigate(tab, params);
  const criticals = data?.criticalCount > 0 && `${countOf('criticalCount')} critical`;

  return (
    <>
      <StaleNotice query={query} />
      <SectionTitle>This month</SectionTitle>
      <Row aria-busy={query.isPending}>
        <StatTile
          label="Inspections"
          value={countOf('inspectionsThisMonth')}
          onPress={opens(ROUTES.home, { status: THIS_MONTH })}
        />
        <StatTile
          label={joinPhrases(['Avg. score', criticals])}
          value={formatScore(data?.averageScore ?? null)}
          onPress={opens(ROUTES.analytics, { range: 'this-month' })}
        />
      </Row>
      <SectionTitle>Corrective actions</SectionTitle>
      <Row aria-busy={query.isPending}>
        <StatTile
          label="Open"
          value={countOf('openActions')}
          onPress={opens(ROUTES.actions, { status: 'open' })}
        />
        <StatTile
          label="In progress"
          value={countOf('inProgressActions')}
          onPress={opens(ROUTES.actions, { status: 'in_progress' })}
        />
        <StatTile
          label="Overdue"
          value={countOf('overdueActions')}
          color={data?.overdueActions > 0 ? 'danger' : 'text'}
          onPress={opens(ROUTES.actions, { overdue: 'true' })}
        />
      </Row>
    </>
  );
}
