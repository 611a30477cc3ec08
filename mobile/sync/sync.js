import { attemptAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { isOutOfReach } from '../api/errors.js';
import { oneAtATime } from './oneAtATime.js';
import { pullPage } from './pull.js';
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
  let isFileCleanupDue = false;

  /**
   * A step that fails holds up no later one, unless the server is out of reach.
   * @returns {Promise<Error | null>} The first thing that went wrong.
   */
  async function tryEach(steps) {
    let firstError = null;
    for (const step of steps) {
      const [error] = await attemptAsync(step);
      firstError ??= error;
      if (error && !connection.online.getState()) break;
    }
    return firstError;
  }

  // Page by page, so that new work never waits for the end of a long pull.
  const exchangeRecords = oneAtATime(async () => {
    let setback = null;
    do {
      setback ??= await tryEach([() => push(context), conflicts.sendDismissals]);
      if (isOutOfReach(setback)) throw setback;
    } while (await pullPage(context));

    // Only after a complete pull: its last page has the conflict copies, which can need a file.
    if (isFileCleanupDue) {
      isFileCleanupDue = false;
      await photos.removeUnused();
    }
    if (setback) throw setback;
  });

  async function sendReports() {
    if (await sends.sendReady()) await together(exchangeRecords(), account.refresh());
  }

  /** Errors with a code are expected, and shown to the user. */
  const loggingSurprises = (step) => () =>
    step().catch((error) => {
      if (!error.code) services.log(error);
      throw error;
    });

  async function runPass(steps) {
    state.setState(({ passCount }) => ({ passCount: passCount + 1 }));
    const error = await tryEach(steps.map(loggingSurprises));
    state.setState(({ passCount }) => ({ passCount: passCount - 1, error }));
    events.emit('passEnded', error);
    return error;
  }

  return {
    state,
    exchangeRecords,

    /** Sends what is waiting. Like `now`, it resolves to what went wrong, or null. */
    sendWork: () => runPass([exchangeRecords, uploads.sendWaiting, sendReports]),

    /** Also refreshes the data stored for offline use, and deletes unused photo files. */
    now() {
      isFileCleanupDue = true;
      return runPass([
        account.refresh,
        // Side by side, so that a long first pull does not keep a new device from starting work.
        () => together(exchangeRecords(), checklists.refresh()),
        uploads.sendWaiting,
        sendReports,
        checklists.keepThoseInUse,
        photos.keepLogo,
      ]);
    },
  };
}
