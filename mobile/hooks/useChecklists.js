import { useQuery } from '@tanstack/react-query';
import { useLocalQuery } from './useLocalQuery.js';
import { useWorkspace } from './useWorkspace.js';

/** The current checklists, without their items. */
export function useChecklists() {
  const { checklists } = useWorkspace();
  return useLocalQuery({ key: ['checklists'], watch: ['checklists'], queryFn: checklists.list });
}

/** One version of a checklist, with its items. */
export function useChecklist(id) {
  const { checklists } = useWorkspace();
  return useQuery({
    queryKey: ['checklist', id],
    queryFn: () => checklists.find(id),
    enabled: Boolean(id),
    staleTime: Infinity,
  });
}
