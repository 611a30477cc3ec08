import { isClosed } from '@toeboard/core/actions/status.js';
import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { listActions } from '../database/actions.js';
import { useLocalQuery } from './useLocalQuery.js';

const NONE = [];

/** A query for the rows of the device's actions, or of one site's, most urgent first. */
export const useActionRows = (siteKey) =>
  useLocalQuery({
    key: ['actionRows', siteKey],
    watch: ['correctiveAction', 'observation', 'photo', 'inspection', 'forgotten'],
    read: (sql) => listActions(sql, siteKey),
  });

/** The actions of every inspection of this one's site. */
export const useSiteActions = (inspection) => useActionRows(getSiteKey(inspection)).data ?? NONE;

/** A query for what earlier inspections of this one's site have left open. */
export function useEarlierActions(inspection) {
  const { data, error, refetch } = useActionRows(getSiteKey(inspection));
  const isLeftOpen = (row) => row.visitedAt < inspection.startedAt && !isClosed(row);
  return { data: data?.filter(isLeftOpen), error, refetch };
}
