import { listSends } from '../database/sends.js';
import { useLocalQuery } from './useLocalQuery.js';
import { orToast } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

const toQueued = ({ request, error }) => ({
  ...request,
  state: error ? 'failed' : 'queued',
  error,
});

/** An inspection's reports that have not gone out yet, and the way to send another. */
export function useSends(inspectionId) {
  const { sends, sync } = useWorkspace();
  const { data: queued = [] } = useLocalQuery({
    key: ['sends'],
    watch: ['send'],
    read: listSends,
    select: (all) => all.filter((send) => send.inspectionId === inspectionId).map(toQueued),
  });

  return {
    queued,
    /** Resolves to the submission, or to null if it stays queued. Rejects with a refusal. */
    send: (body) => sends.send(inspectionId, body, sync.sendWork),
    retry: (id) => orToast(sends.retry(id)),
    discard: (id) => orToast(sends.discard(id)),
  };
}
