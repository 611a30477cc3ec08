import { delay, noop } from 'es-toolkit';
import { appState } from './appState.js';
import { network } from './network';
import { showToast } from './toast.js';

const CHECK_EVERY_MS = 60 * 60 * 1000;
const ACTIVATION_TIMEOUT_MS = 5000;

const switchTo = (worker) => worker.postMessage({ type: 'SKIP_WAITING' });

function offerUpdate({ waiting, active }) {
  if (!waiting || !active) return;
  const action = { title: 'Update', onPress: () => switchTo(waiting) };
  showToast('A new version of Toeboard is ready.', { tone: 'primary', action });
}

/** A page must not run on under the next version's worker, which has dropped this one's files. */
function reloadWhenReplaced() {
  let { controller } = navigator.serviceWorker;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (controller) window.location.reload();
    ({ controller } = navigator.serviceWorker);
  });
}

/**
 * Activates a waiting worker on a reload. It must run before the app starts: in Chromium, a request
 * made while the workers are switching can stall both the request and the switch.
 */
async function activateWaitingWorker() {
  const [navigation] = performance.getEntriesByType('navigation');
  if (navigation?.type !== 'reload') return;
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting) return;

  switchTo(registration.waiting);
  // Activation reloads the page. After the timeout, the current version starts instead.
  await delay(ACTIVATION_TIMEOUT_MS);
}

async function watchForUpdates() {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  offerUpdate(registration);

  const watchInstall = () =>
    registration.installing?.addEventListener('statechange', () => offerUpdate(registration));
  registration.addEventListener('updatefound', watchInstall);
  watchInstall();

  // A check fails whenever there is no connection, and the next one makes up for it.
  const check = () => registration.update().then(offerUpdate, noop);
  setInterval(check, CHECK_EVERY_MS);
  appState.onForeground(check);
  network.onChange(() => navigator.onLine && check());
}

/**
 * Calls `startApp`, and caches the app's files so that it also starts offline. A new version never
 * interrupts work: it is offered, and activated at the next reload at the latest.
 */
export async function startWithOfflineCopy(startApp) {
  if (!navigator.serviceWorker) return startApp();
  reloadWhenReplaced();
  await activateWaitingWorker().finally(startApp);
  await watchForUpdates();
}
