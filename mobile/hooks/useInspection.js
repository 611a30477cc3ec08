import { useQuery } from '@tanstack/react-query';
import { INSPECTION_KEY, viewOf } from '../context/inspectionCache.js';
import { useWorkspace } from './useWorkspace.js';

async function loadView({ inspections, checklists }, id) {
  const records = new Map((await inspections.recordsOf(id)).map((record) => [record.id, record]));
  if (!records.has(id)) return null;
  return viewOf(records, await checklists.find(records.get(id).checklistId));
}

/**
 * A query for `{ content, checklist, summary }`; null if the inspection is deleted or unknown.
 * It is read once, and then patched as its records change.
 * @param {(view: object | null) => unknown} [select] Narrows `data`, and so the re-renders.
 */
export function useInspection(id, select) {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [INSPECTION_KEY, id],
    queryFn: () => loadView(workspace, id),
    meta: { watch: ['forgotten'] },
    enabled: Boolean(id),
    staleTime: Infinity,
    structuralSharing: false,
    select,
  });
}
