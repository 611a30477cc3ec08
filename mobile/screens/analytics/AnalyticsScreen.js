import { NO_INSPECTIONS } from '@toeboard/core/analytics/wording.js';
import { ActivityIndicator } from 'react-native';
import { FilterBar } from '../../components/analytics/FilterBar.js';
import { Results } from '../../components/analytics/Results.js';
import { StaleNotice } from '../../components/analytics/StaleNotice.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { useAnalytics, useFindingsExport } from '../../hooks/useAnalytics.js';
import { useAnalyticsFilter } from '../../hooks/useAnalyticsFilter.js';
import { showErrorToast } from '../../services/toast.js';
import { useTheme } from '../../styles/theme.js';

export function AnalyticsScreen() {
  const colors = useTheme();
  const { range, filter, change } = useAnalyticsFilter();
  const query = useAnalytics(filter);
  const exporting = useFindingsExport(filter);

  return (
    <Screen
      large
      title="Analytics"
      right={
        <>
          {(query.isPlaceholderData || exporting.isPending) && (
            <ActivityIndicator aria-label="Loading" color={colors.primary} />
          )}
          <IconButton
            icon="download-outline"
            label="Export findings as CSV"
            disabled={exporting.isPending || !query.data?.inspectionCount}
            onPress={() => exporting.mutateAsync().catch(showErrorToast)}
          />
        </>
      }
      below={<FilterBar range={range} filter={filter} onChange={change} />}
    >
      {query.data && <StaleNotice query={query} />}
      <QueryState
        query={query}
        isEmpty={({ inspectionCount }) => inspectionCount === 0}
        empty={
          <EmptyState
            icon="stats-chart-outline"
            title={NO_INSPECTIONS}
            message="Finish an inspection, or try a longer range or fewer filters."
          />
        }
      >
        {(analytics) => <Results analytics={analytics} onChange={change} />}
      </QueryState>
    </Screen>
  );
}
