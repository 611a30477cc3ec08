import { milliseconds } from 'date-fns/milliseconds';

/** A clock that can be put to any moment, and ticks on from there. */
export function createMovableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(moment) {
      offset = new Date(moment) - Date.now();
    },
    /** @param {import('date-fns').Duration} duration */
    advance(duration) {
      offset += milliseconds(duration);
    },
    reset() {
      offset = 0;
    },
  };
}
