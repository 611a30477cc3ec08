import { notifyManager, QueryClient } from '@tanstack/react-query';
import { stopAll } from '../utils/stopAll.js';
import { INSPECTION_KEY, showCommitted, showEdits } from './inspectionCache.js';

// A tap's result is drawn in the frame of the tap, not after a timer.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Queries run whatever the network's state: most read SQLite, and the rest must fail visibly. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

/** A query's `meta` names what it depends on: always (`watch`), or after a failure (`retryOn`). */
const topicsOf = ({ meta, state }) => (state.error && meta?.retryOn) || (meta?.watch ?? []);

/** A read in flight is shown first, so that a stream of changes cannot keep a list from drawing. */
async function refetchWhenIdle(queryClient, query) {
  if (query.state.fetchStatus !== 'idle') await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false },
  );
}

/** A read in flight is dropped, since it would undo on screen the edits made after it began. */
function reload(queryClient, query) {
  query.cancel({ revert: true });
  queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

/**
 * Refetches the queries that depend on what changed, and patches open inspections in place.
 * @returns {() => void} Stops, and empties the cache for the next user.
 */
export function keepQueriesFresh(queryClient, { events, records }) {
  const cache = queryClient.getQueryCache();
  const openInspections = () => cache.findAll({ queryKey: [INSPECTION_KEY] });

  function onChange({ topics, rows }) {
    const isWatching = (query) => topicsOf(query).some((topic) => topics.has(topic));
    cache
      .findAll({ predicate: isWatching })
      .forEach((query) => refetchWhenIdle(queryClient, query));

    for (const query of openInspections()) {
      const own = rows.filter(({ inspectionId }) => inspectionId === query.queryKey[1]);
      if (own.length === 0) continue;
      const { data, fetchStatus, isInvalidated } = query.state;
      if (!data || isInvalidated || fetchStatus !== 'idle') {
        reload(queryClient, query);
      } else {
        // A record with a newer edit on its way keeps showing that edit.
        const settled = own.map((row) => row.record).filter(({ id }) => !records.isBeingSaved(id));
        patch(query, showCommitted(data, settled));
      }
    }
  }

  function patch(query, data) {
    if (data !== query.state.data) query.setState({ data });
  }

  function onSaving({ edits, author }) {
    for (const query of openInspections()) {
      if (query.state.data) patch(query, showEdits(query.state.data, edits, author));
    }
  }

  return stopAll([
    events.on('change', onChange),
    events.on('saving', onSaving),
    events.on('notSaved', () => openInspections().forEach((query) => reload(queryClient, query))),
    events.on('sent', () => queryClient.invalidateQueries({ queryKey: ['submissions'] })),
    () => queryClient.clear(),
  ]);
}
