import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { isOverdue } from '@toeboard/core/actions/dueDates.js';
import { getPeriodStart } from '@toeboard/core/analytics/periods.js';
import { momentOn } from '@toeboard/core/dates.js';
import { WORKING_SET_SUBMITTED } from '@toeboard/core/sync/workingSet.js';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { ARCHIVED, THIS_MONTH } from '../constants/inspectionFilters.js';
import { countSubmitted } from '../database/inspections.js';
import { readValue } from '../database/values.js';
import { STATUS_TOPICS } from '../sync/status.js';
import { useAccount } from './useAccount.js';
import { useToday } from './useClock.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useWorkspace } from './useWorkspace.js';

const PAGE_SIZE = 50;

function criteriaFor(filter, today, timeZone) {
  if (filter === ARCHIVED) return { archived: true };
  if (filter === THIS_MONTH)
    return { startedFrom: momentOn(getPeriodStart(today, 'month'), timeZone) };
  return { status: filter, archived: false };
}

function untilFirstPage({ events, sync }) {
  let stopListening;
  const stored = new Promise((resolve) => {
    stopListening = events.on('change', ({ topics }) => topics.has('inspection') && resolve());
  });
  return Promise.race([stored, sync.exchangeRecords()]).finally(stopListening);
}

async function readLocal(workspace, filters) {
  const { db, inspections } = workspace;
  let found = await inspections.list(filters);
  // A new device does not say that there are none before it has asked.
  if (found.length === 0 && !(await db.read((sql) => readValue(sql, 'cursor')))) {
    await untilFirstPage(workspace);
    found = await inspections.list(filters);
  }
  const hasMore = found.length === filters.limit;
  const mayHaveOlder =
    !hasMore &&
    (filters.status ?? 'submitted') === 'submitted' &&
    (await db.read(countSubmitted)) >= WORKING_SET_SUBMITTED;
  return { found, hasMore, mayHaveOlder };
}

function withActionCounts({ actions = [], ...inspection }, today) {
  return {
    ...inspection,
    actionCount: actions.length,
    openActionCount: actions.filter(({ status }) => status !== 'closed').length,
    overdueActionCount: actions.filter((action) => isOverdue(action, today)).length,
  };
}

function useOlderInspections(params, enabled) {
  const { api } = useWorkspace();
  return useInfiniteQuery({
    queryKey: ['olderInspections', params],
    queryFn: ({ pageParam }) => (pageParam ? api.get(pageParam) : api.get('/inspections', params)),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    meta: { watch: ['archive', 'forgotten'] },
    enabled,
  });
}

/**
 * A query for inspections, newest first: those on the device, and where they end, older ones from
 * the server. Call `loadMore` at the end of the list.
 */
export function useInspectionList({ filter, search }) {
  const workspace = useWorkspace();
  const { company } = useAccount();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const criteria = { ...criteriaFor(filter, today, company.timeZone), search };
  const filters = { ...criteria, limit };

  const local = useLocalQuery({
    key: ['inspectionList', filters],
    watch: [...STATUS_TOPICS, 'cursor'],
    queryFn: () => readLocal(workspace, filters),
    placeholderData: keepPreviousData,
  });
  const { found, hasMore, mayHaveOlder = false } = local.data ?? {};
  const older = useOlderInspections({ ...criteria, status: 'submitted' }, mayHaveOlder);
  const olderPages = mayHaveOlder ? older.data?.pages : undefined;

  const data = useMemo(() => {
    if (!found) return undefined;
    const all = [...found, ...(olderPages ?? []).flatMap((page) => page.inspections)];
    const distinct = uniqBy(all, ({ id }) => id);
    return orderBy(distinct, ['startedAt'], ['desc']).map((one) => withActionCounts(one, today));
  }, [found, olderPages, today]);

  /** The server's first pages repeat what the device has, so it reads on until one adds a row. */
  async function loadOlder() {
    const { data: loaded, hasNextPage, isError } = await older.fetchNextPage();
    if (isError || !hasNextPage) return;
    const isShown = ({ id }) => found.some((inspection) => inspection.id === id);
    if (loaded.pages.at(-1).inspections.every(isShown)) await loadOlder();
  }

  return {
    data,
    error: local.error,
    isPending: local.isPending,
    refetch: local.refetch,
    isLoadingMore: older.isFetching,
    olderError: mayHaveOlder ? older.error : null,
    loadMore() {
      if (hasMore) setLimit(found.length + PAGE_SIZE);
      else if (mayHaveOlder && !older.isFetchingNextPage) loadOlder();
    },
  };
}
