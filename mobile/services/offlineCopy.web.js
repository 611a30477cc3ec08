import { noop } from 'es-toolkit';
import { appState } from './appState.js';
import { network } from './network';
import { showToast } from './toast.js';

const CHECK_EVERY_MS = 60 * 60 * 1000;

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
 * Keeps the app's own files in the browser, so that it starts with no connection. A new version
 * never interrupts work: it is offered, and takes over at the next reload at the latest.
 */
export async function keepOfflineCopy() {
  if (!window.isSecureContext) return;
  reloadWhenReplaced();
  const registration = await navigator.serviceWorker.register('/service-worker.js');

  const [arrival] = performance.getEntriesByType('navigation');
  if (registration.waiting && arrival?.type === 'reload') switchTo(registration.waiting);
  else offerUpdate(registration);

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
