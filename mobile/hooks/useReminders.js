import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi.js';

const PATH = '/account/reminders';
const queryKey = ['reminders'];

/** Whether the user gets the daily digest of due actions; undefined until the server has said. */
export function useReminders() {
  const api = useApi();
  const queryClient = useQueryClient();
  const setting = useQuery({ queryKey, queryFn: () => api.get(PATH) });
  const change = useMutation({
    mutationFn: (enabled) => api.put(PATH, { enabled }),
    scope: { id: PATH },
    onSuccess: (saved) => queryClient.setQueryData(queryKey, saved),
  });

  return {
    isOn: change.isPending ? change.variables : setting.data?.enabled,
    setOn: (enabled) => change.mutate(enabled),
    error: change.error ?? setting.error,
  };
}
