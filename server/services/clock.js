/** All business time comes from the clock in `services`, never from `new Date()` or SQL. */
export const systemClock = { now: () => new Date() };
