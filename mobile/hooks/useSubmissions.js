import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { REPORT_FORMATS } from '@toeboard/core/reports/formats.js';
import { shareFile } from '../services/sharing';
import { showErrorToast } from '../services/toast.js';
import { useApi } from './useApi.js';
import { useWorkspace } from './useWorkspace.js';

const KEY = 'submissions';
const ON_ITS_WAY_MS = 1000;
const HELD_UP_MS = 20_000;

function nextLook({ state }) {
  const deliveries = state.data?.flatMap((submission) => submission.deliveries) ?? [];
  const queued = deliveries.filter((delivery) => delivery.state === 'queued');
  if (queued.length === 0) return false;
  return state.error || queued.every(({ reason }) => reason) ? HELD_UP_MS : ON_ITS_WAY_MS;
}

/** A query for an inspection's submissions, newest first. It follows mail that is still queued. */
export function useSubmissions(inspectionId) {
  const api = useApi();
  return useQuery({
    queryKey: [KEY, inspectionId],
    queryFn: async () => (await api.get(`/inspections/${inspectionId}/submissions`)).submissions,
    refetchInterval: nextLook,
  });
}

/** Sends a failed mail again. Its variables may hold a corrected `email`. */
export function useRedelivery({ id }) {
  const api = useApi();
  const { sync } = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (correction) => api.post(`/deliveries/${id}/retry`, correction),
    // The server may have corrected the site contact's address too.
    onSuccess: () => void sync.sendWork(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [KEY] }),
  });
}

/** Fetches the file that was sent, and shares it or, in a browser, downloads it. */
export function useSentFile({ fileKey, fileName, format }) {
  const api = useApi();
  const { mimeType } = REPORT_FORMATS[format];
  return useMutation({
    mutationFn: async () =>
      shareFile({ name: fileName, mimeType, bytes: await api.download(`/media/${fileKey}`) }),
    onError: (error) => showErrorToast(error),
  });
}
