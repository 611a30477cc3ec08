import { useMutation } from '@tanstack/react-query';
import { checklistFileName, TEMPLATE_FILE_NAME } from '@toeboard/core/checklists/fileNames.js';
import { shareFile } from '../services/sharing';
import { showErrorToast } from '../services/toast.js';
import { useApiMutation } from './useApiMutation.js';
import { useWorkspace } from './useWorkspace.js';

/** A change on the server, after which the device's own checklists are brought up to date. */
function useLibraryChange(change) {
  const { checklists } = useWorkspace();
  return useApiMutation(change, {
    // The change stands even if this fails, and the next sync tries again.
    onSuccess: () => checklists.refresh().catch(showErrorToast),
  });
}

export const useUploadChecklist = () =>
  useLibraryChange((api, { document, ...fields }) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value ?? '');
    form.append('file', document.file);
    return api.post('/checklists', form);
  });

export const useRetireChecklist = () =>
  useLibraryChange((api, id) => api.delete(`/checklists/${id}`));

/** Hands the user a checklist as a CSV file, or the template when given none. */
export function useDownloadChecklist(checklist) {
  const { api } = useWorkspace();
  const [path, name] = checklist
    ? [`/checklists/${checklist.id}/items.csv`, checklistFileName(checklist)]
    : ['/checklists/template.csv', TEMPLATE_FILE_NAME];
  return useMutation({
    mutationFn: async () =>
      shareFile({ name, mimeType: 'text/csv', bytes: await api.download(path) }),
    onError: showErrorToast,
  });
}
