import { counted } from '@toeboard/core/words.js';
import { showErrorToast, showToast } from '../services/toast.js';
import { stopAll } from '../utils/stopAll.js';

/**
 * Tells the user what came of work that went out in the background.
 * @returns {() => void} Stops.
 */
export function showSyncNotices(events) {
  return stopAll([
    events.on('refusal', showErrorToast),
    events.on('uploadFailed', ({ message }) =>
      showToast(`A photo was not uploaded. ${message}`, { tone: 'danger' }),
    ),
    events.on('conflicts', (count) =>
      showToast(`A later edit replaced ${counted(count, 'change')} of yours. Compare in Sync.`, {
        tone: 'warning',
      }),
    ),
    events.on('sent', ({ wasAwaited }) => {
      if (!wasAwaited) showToast('Your queued report has been sent.');
    }),
  ]);
}
