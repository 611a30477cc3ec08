import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { WORKING_SET_SUBMITTED } from '@toeboard/core/sync/workingSet.js';
import { countSubmitted } from '../database/inspections.js';
import { findRows } from '../database/records.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useWorkspace } from './useWorkspace.js';

/** The server's pages repeat what the device has, so this reads on until one adds a row. */
async function fetchOlder(workspace, path, params) {
  const { actions, next } = await workspace.api.get(path, params);
  const ids = actions.map(({ id }) => id);
  const held = await workspace.db.read((sql) => findRows(sql, ids));
  const older = actions.filter(({ id }) => !held.has(id));
  return older.length === 0 && next ? fetchOlder(workspace, next) : { older, next };
}

const rowsOf = ({ pages }) => pages.flatMap((page) => page.older);

/**
 * The closed actions that only the server has, and how many closed ones there are in all.
 * @param {boolean} isListed Whether the rows are wanted, or only the count.
 */
export function useOlderActions(narrowing, isListed) {
  const workspace = useWorkspace();
  const params = { ...narrowing, status: 'closed' };
  const { data: mayExist = false } = useLocalQuery({
    key: ['hasFullWorkingSet'],
    watch: ['cursor'],
    read: async (sql) => (await countSubmitted(sql)) >= WORKING_SET_SUBMITTED,
  });
  const counts = useQuery({
    queryKey: ['closedActionCount', params],
    queryFn: () => workspace.api.get('/actions/counts', params),
    meta: { watch: ['cursor'] },
    enabled: mayExist,
  });
  const enabled = mayExist && isListed;
  const pages = useInfiniteQuery({
    queryKey: ['olderActions', params],
    queryFn: ({ pageParam }) =>
      pageParam ? fetchOlder(workspace, pageParam) : fetchOlder(workspace, '/actions', params),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: rowsOf,
    meta: { watch: ['forgotten'] },
    enabled,
  });

  const closedCount = counts.data?.closed ?? 0;
  if (!enabled) return { closedCount };
  return {
    closedCount,
    rows: pages.data,
    error: pages.error,
    isLoading: pages.isFetching,
    loadMore: () => pages.fetchNextPage({ cancelRefetch: false }),
  };
}
