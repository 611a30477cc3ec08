import { memoize } from 'es-toolkit';
import { listLastVisits } from '../database/visits.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useWorkspace } from './useWorkspace.js';

async function readLastVisits({ db, checklists }) {
  const [visits, current] = await Promise.all([db.read(listLastVisits), checklists.list()]);
  const seriesOf = memoize(
    async (id) => (current.find((one) => one.id === id) ?? (await checklists.find(id))).seriesId,
  );
  return Promise.all(
    visits.map(async (visit) => ({ ...visit, seriesId: await seriesOf(visit.checklistId) })),
  );
}

/**
 * A query for how the last inspection of each site was set up, newest first. Its `seriesId` is
 * shared by every version of the checklist that it used.
 */
export function useLastVisits() {
  const workspace = useWorkspace();
  return useLocalQuery({
    key: ['lastVisits'],
    watch: ['inspection'],
    queryFn: () => readLastVisits(workspace),
  });
}
