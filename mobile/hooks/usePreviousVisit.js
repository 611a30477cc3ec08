import { assembleInspection } from '@toeboard/core/inspections/content.js';
import {
  describeVisit,
  previousInspectionAmong,
} from '@toeboard/core/inspections/previousVisit.js';
import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { listInspectionsAt } from '../database/visits.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useWorkspace } from './useWorkspace.js';

async function findPreviousVisit({ db, inspections, checklists }, inspection) {
  const atSite = await db.read((sql) => listInspectionsAt(sql, getSiteKey(inspection)));
  const previous = previousInspectionAmong(atSite, inspection);
  if (!previous) return null;

  const content = assembleInspection(await inspections.recordsOf(previous.id));
  return describeVisit(content, (await checklists.find(previous.checklistId)).items);
}

/** A query for the site's visit before this inspection; null if the device knows of none. */
export function usePreviousVisit(inspection) {
  const workspace = useWorkspace();
  return useLocalQuery({
    key: ['previousVisit', inspection.id, getSiteKey(inspection)],
    watch: ['inspection'],
    queryFn: () => findPreviousVisit(workspace, inspection),
  });
}
