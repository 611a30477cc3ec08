import { random } from 'es-toolkit';

const FIRST_WAIT_MS = 2000;

/**
 * How long to wait after so many failures in a row. It doubles each time, and is spread at random
 * so that devices which failed together do not come back together.
 */
export function backoffMs(failureCount, longestMs) {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** (failureCount - 1), longestMs);
  return random(ceiling / 2, ceiling);
}
