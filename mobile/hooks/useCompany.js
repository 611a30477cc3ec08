import { showErrorToast } from '../services/toast.js';
import { useApiMutation } from './useApiMutation.js';
import { useWorkspace } from './useWorkspace.js';

/** A change on the server, after which the device's copy of the account is brought up to date. */
export function useAccountChange(change) {
  const { account } = useWorkspace();
  return useApiMutation(change, {
    // The change stands even if this fails, and the next sync tries again.
    onSuccess: () => account.refresh().catch(showErrorToast),
  });
}

export const useSaveCompany = () =>
  useAccountChange((api, fields) => api.patch('/company', fields));

export const useSaveGroup = () =>
  useAccountChange((api, { id, ...fields }) =>
    id ? api.patch(`/groups/${id}`, fields) : api.post('/groups', fields),
  );
