import { countByStatus, filterActions } from '@toeboard/core/actions/lists.js';
import { isReadyToVerify } from '@toeboard/core/actions/status.js';
import { differenceBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useActionRows } from './useActions.js';
import { useToday } from './useClock.js';
import { useOlderActions } from './useOlderActions.js';

const NONE = [];

/**
 * A query for the Actions tab, with the count that each other view would show.
 * @param {object} view One of `status`, `overdue` and `readyToVerify`.
 * @param {object} narrowing The filters that hold in every view.
 */
export function useActionList(view, narrowing) {
  const today = useToday();
  const local = useActionRows();
  const all = local.data ?? NONE;
  const older = useOlderActions(narrowing, view.status === 'closed');

  const narrowed = useMemo(() => filterActions(all, narrowing, today), [all, narrowing, today]);
  const counts = useMemo(
    () => ({
      ...countByStatus(narrowed),
      overdue: filterActions(narrowed, { overdue: true }, today).length,
      readyToVerify: narrowed.filter(isReadyToVerify).length,
    }),
    [narrowed, today],
  );
  const rows = useMemo(() => {
    const held = filterActions(narrowed, view, today);
    // An older one that has since been opened is on the device, whose copy is the newer.
    return older.rows ? [...held, ...differenceBy(older.rows, all, ({ id }) => id)] : held;
  }, [narrowed, view, today, older.rows, all]);

  return {
    data: local.data && rows,
    error: local.error,
    refetch: local.refetch,
    all,
    older,
    counts: { ...counts, closed: Math.max(counts.closed, older.closedCount) },
  };
}
