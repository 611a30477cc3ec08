import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from './useApiMutation.js';
import { useAccountChange } from './useCompany.js';
import { useWorkspace } from './useWorkspace.js';

const KEY = ['invitations'];

/** The account is read with them, so that whoever has just accepted shows up as a member. */
export function useInvitations() {
  const { api, account } = useWorkspace();
  return useQuery({
    queryKey: KEY,
    async queryFn() {
      const { invitations } = await api.get('/invitations');
      await account.refresh();
      return invitations;
    },
  });
}

function useInvitationCall(call) {
  const queryClient = useQueryClient();
  return useApiMutation(call, {
    onSettled: () => queryClient.invalidateQueries({ queryKey: KEY }),
  });
}

export const useInvite = () => useInvitationCall((api, fields) => api.post('/auth/invite', fields));

export const useResendInvitation = () =>
  useInvitationCall((api, { id }) => api.post(`/invitations/${id}/resend`));

export const useRevokeInvitation = () =>
  useInvitationCall((api, { id }) => api.delete(`/invitations/${id}`));

export function useChangeMember() {
  const queryClient = useQueryClient();
  return useAccountChange(async (api, { id, ...changes }) => {
    await api.patch(`/users/${id}`, changes);
    // An admin's invitations end when they stop being one.
    await queryClient.invalidateQueries({ queryKey: KEY });
  });
}
