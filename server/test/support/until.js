import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Waits for a condition that nothing announces. */
export async function until(isMet) {
  const patience = AbortSignal.timeout(PATIENCE_MS);
  while (!(await isMet())) {
    if (patience.aborted) throw new Error(`Gave up waiting for ${isMet}`);
    await setTimeout(20);
  }
}
