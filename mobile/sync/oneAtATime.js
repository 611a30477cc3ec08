import { noop } from 'es-toolkit';

/**
 * Keeps runs of `work` from overlapping. Calls made during a run share the next one, so each
 * caller waits for a run that started after its call.
 * @param {() => Promise<unknown>} work
 */
export function oneAtATime(work) {
  let lastEnded = Promise.resolve();
  let next = null;

  return function run() {
    if (!next) {
      next = lastEnded.then(() => {
        next = null;
        return work();
      });
      // A failure belongs to the callers of that run, who hold its promise.
      lastEnded = next.catch(noop);
    }
    return next;
  };
}
