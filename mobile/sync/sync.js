import { attemptAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from './oneAtATime.js';
import { pull } from './pull.js';
import { push } from './push.js';

/** Like `Promise.all`, but it leaves nothing running when one fails. */
const together = (...work) => Promise.allSettled(work).then(() => Promise.all(work));

/**
 * A pass sends records, then photos, then reports. Passes may overlap while each step runs one at
 * a time, so a new answer never waits behind a slow photo.
 */
export function createSync(context, { account, checklists, conflicts, photos, sends, uploads }) {
  const { connection, events, services } = context;
  const state = createStore(() => ({ passCount: 0, error: null }));

  const exchangeRecords = oneAtATime(async () => {
    await push(context);
    await conflicts.sendDismissals();
    await pull(context);
  });

  async function sendReports() {
    if (await sends.sendReady()) await together(exchangeRecords(), account.refresh());
  }

  /** A step that fails holds up no later one, unless the server is out of reach. */
  async function runPass(steps) {
    state.setState(({ passCount }) => ({ passCount: passCount + 1 }));
    let firstError = null;
    for (const step of steps) {
      const [error] = await attemptAsync(step);
      firstError ??= error;
      if (error && !error.code) services.log(error);
      if (error && !connection.online.getState()) break;
    }
    state.setState(({ passCount }) => ({ passCount: passCount - 1, error: firstError }));
    events.emit('passEnded', firstError);
    return firstError;
  }

  return {
    state,
    exchangeRecords,

    /** Sends what is waiting. Like `now`, it resolves to what went wrong, or null. */
    sendWork: () => runPass([exchangeRecords, uploads.sendWaiting, sendReports]),

    /** Also refreshes all that is kept for use offline. */
    now: () =>
      runPass([
        account.refresh,
        // Side by side, so that a long first pull does not keep a new device from starting work.
        () => together(exchangeRecords(), checklists.refresh()),
        uploads.sendWaiting,
        sendReports,
        checklists.keepThoseInUse,
        photos.keepLogo,
        photos.removeUnused,
      ]),
  };
}
