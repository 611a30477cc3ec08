import { useMutation } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';
import { useApi } from './useApi.js';

/** Mails a code that signs its reader in, or lets them choose a new password. */
export function useCodeRequest() {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/code', body) });
}

export function useProfile() {
  const api = useApi();
  const { refresh } = useAccount();
  return {
    changePassword: (body) => api.post('/account/password', body),
    async update(body) {
      await api.patch('/account', body);
      await refresh();
    },
  };
}
