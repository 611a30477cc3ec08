import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi.js';
import { useApiMutation } from './useApiMutation.js';

const KEY = ['schedules'];
const POLL_INTERVAL_MS = 3000;
const POLL_DURATION_MS = 60_000;

export function useSchedules(queryOptions) {
  const api = useApi();
  return useQuery({
    queryKey: KEY,
    queryFn: async () => (await api.get('/schedules')).schedules,
    ...queryOptions,
  });
}

function useScheduleCall(call) {
  const queryClient = useQueryClient();
  return useApiMutation(call, {
    onSuccess() {
      // Not awaited, so that the editor can close before its schedule leaves the list.
      queryClient.invalidateQueries({ queryKey: KEY });
    },
  });
}

export const useSaveSchedule = () =>
  useScheduleCall((api, { id, ...fields }) =>
    id ? api.put(`/schedules/${id}`, fields) : api.post('/schedules', fields),
  );

export const useDeleteSchedule = () =>
  useScheduleCall((api, { id }) => api.delete(`/schedules/${id}`));

export function useSendSchedule() {
  const sending = useScheduleCall((api, { id }) => api.post(`/schedules/${id}/send`));
  // The mail is sent by a job, so a failure is recorded only after the request has returned.
  const wasSentRecently = () => Date.now() - sending.submittedAt < POLL_DURATION_MS;
  useSchedules({
    refetchOnMount: false,
    refetchInterval: () => sending.isSuccess && wasSentRecently() && POLL_INTERVAL_MS,
  });
  return sending;
}
