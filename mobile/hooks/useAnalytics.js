import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { scopeOptionsOf } from '@toeboard/core/analytics/scope.js';
import { shareFile } from '../services/sharing';
import { showErrorToast } from '../services/toast.js';
import { useAccount } from './useAccount.js';
import { useApi } from './useApi.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useOwnGroups } from './useOwnGroups.js';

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

export function useFindingsExport(filter) {
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const bytes = await api.download('/analytics/findings.csv', filter);
      await shareFile({ name: 'findings.csv', mimeType: 'text/csv', bytes });
    },
    onError: (error) => showErrorToast(error),
  });
}
