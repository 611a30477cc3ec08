import { stopAll } from '../utils/stopAll.js';
import { backoffMs } from './backoff.js';

const GATHER_EDITS_MS = 1000;
const REFRESH_MS = 60_000;
const LONGEST_BACKOFF_MS = 120_000;
const LONGEST_HEALTH_WAIT_MS = 15_000;

/**
 * Notices when the API comes and goes. The network's own word is only ever a reason to ask.
 * @returns {() => void} Stops watching.
 */
export function watchConnection(connection, { network, appState }) {
  let timer;
  let isStopped = false;

  function askUntilAnswered(failureCount) {
    clearTimeout(timer);
    if (isStopped || connection.online.getState()) return;
    timer = setTimeout(
      () => connection.check().then(() => askUntilAnswered(failureCount + 1)),
      backoffMs(failureCount, LONGEST_HEALTH_WAIT_MS),
    );
  }

  const unsubscribe = stopAll([
    connection.online.subscribe(() => askUntilAnswered(1)),
    network.onChange(connection.check),
    appState.onForeground(connection.check),
  ]);
  askUntilAnswered(1);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * Syncs at the start, soon after an edit, on coming back, and now and then; after a failure, only
 * once its backoff has passed or the connection has returned.
 * @returns {() => void} Stops syncing.
 */
export function keepInSync({ sync, events }, connection, { appState, network }) {
  let failureCount = 0;
  let hasSkippedBackoff = false;
  let isEditHeldBack = false;
  let refreshTimer = null;
  let editTimer = null;

  function refresh() {
    clearTimeout(refreshTimer);
    refreshTimer = null;
    sync.now();
  }

  function sendSoon() {
    editTimer ??= setTimeout(() => {
      editTimer = null;
      isEditHeldBack = failureCount > 0;
      if (!isEditHeldBack) sync.sendWork();
    }, GATHER_EDITS_MS);
  }

  function planNextPass(error) {
    if (error) {
      failureCount += 1;
      clearTimeout(refreshTimer);
      refreshTimer = setTimeout(refresh, backoffMs(failureCount, LONGEST_BACKOFF_MS));
    } else {
      failureCount = 0;
      hasSkippedBackoff = false;
      refreshTimer ??= setTimeout(refresh, REFRESH_MS);
      if (isEditHeldBack) sendSoon();
    }
  }

  // Only once: a server that answers /health but times out on the rest is owed its backoff too.
  function onConnectionChange(isOnline) {
    if (!isOnline || hasSkippedBackoff || sync.state.getState().passCount > 0) return;
    hasSkippedBackoff = true;
    failureCount = 0;
    refresh();
  }

  const unsubscribe = stopAll([
    events.on('queued', sendSoon),
    events.on('retried', sync.sendWork),
    events.on('counted', refresh),
    events.on('passEnded', planNextPass),
    connection.online.subscribe(onConnectionChange),
    appState.onForeground(refresh),
    network.onChange(() => {
      hasSkippedBackoff = false;
    }),
  ]);
  refresh();

  return () => {
    clearTimeout(refreshTimer);
    clearTimeout(editTimer);
    unsubscribe();
  };
}
