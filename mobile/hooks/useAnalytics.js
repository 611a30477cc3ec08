import { keepPreviousData } from '@tanstack/react-query';
import { scopeOptionsOf } from '@toeboard/core/analytics/scope.js';
import { useAccount } from './useAccount.js';
import { useApi } from './useApi.js';
import { useToday } from './useClock.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useOwnGroups } from './useOwnGroups.js';
import { useServerFile } from './useServerFile.js';

const NO_CHOICES = { sites: [], checklists: [], standards: [] };

/** Asks the server each time its screen is shown, and again when a sync brings changes. */
function useFigures(path, params) {
  const api = useApi();
  return useLocalQuery({
    key: [path, params],
    watch: ['inspection'],
    queryFn: () => api.get(path, params),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export const useAnalytics = (filter) => useFigures('/analytics', filter);

export const useDashboard = () => useFigures('/dashboard');

/** The options of each filter. Those that only the server knows are empty until it answers. */
export function useScopeOptions() {
  const { data: choices = NO_CHOICES } = useFigures('/analytics/choices');
  return scopeOptionsOf({ ...choices, groups: useOwnGroups(), people: useAccount().people });
}

export const useFindingsExport = (filter) =>
  useServerFile({
    path: '/analytics/findings.csv',
    params: filter,
    name: `findings-${useToday()}.csv`,
    mimeType: 'text/csv',
  });
