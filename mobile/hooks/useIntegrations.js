import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi.js';
import { useApiMutation } from './useApiMutation.js';

const KEY = ['integrations'];
const POLL_MS = 3000;

const isCatchingUp = ({ status, waitingCount }) => status === 'connected' && waitingCount > 0;

export function useIntegrations() {
  const api = useApi();
  return useQuery({
    queryKey: KEY,
    queryFn: async () => (await api.get('/integrations')).integrations,
    refetchInterval: ({ state }) => state.data?.some(isCatchingUp) && POLL_MS,
  });
}

function useIntegrationCall(call) {
  const queryClient = useQueryClient();
  return useApiMutation(call, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: KEY }),
  });
}

export const useConnect = () =>
  useIntegrationCall((api, fields) => api.post('/integrations', fields));

export const useTestConnection = () =>
  useIntegrationCall((api, { id }) => api.post(`/integrations/${id}/test`));

export const useDisconnect = () =>
  useIntegrationCall((api, { id }) => api.delete(`/integrations/${id}`));
