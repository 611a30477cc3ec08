import { formatCalendarDate } from '../dates.js';

/** The UTC month, `YYYY-MM`. Counters are kept under it, so a new month needs no reset. */
export const monthOf = (now) => now.toISOString().slice(0, 7);

/** The first instant of the next UTC month. */
export const resetAfter = (now) =>
  new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString();

/** `January`, for `2027-01`. */
export const formatMonth = (month, pattern = 'MMMM') => formatCalendarDate(`${month}-01`, pattern);
