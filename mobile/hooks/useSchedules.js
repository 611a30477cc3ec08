import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi.js';

const KEY = ['schedules'];

export function useSchedules() {
  const api = useApi();
  return useQuery({ queryKey: KEY, queryFn: async () => (await api.get('/schedules')).schedules });
}

function useScheduleCall(call) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (schedule) => call(api, schedule),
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

export const useSendSchedule = () =>
  useScheduleCall((api, { id }) => api.post(`/schedules/${id}/send`));
