import { dateIn, formatDate, formatTime } from '@toeboard/core/dates.js';
import { preventLineBreaks } from '../utils/lineBreaks.js';
import { useFromClock } from './useClock.js';

/**
 * Gives a function from a moment to `today at 4:00 PM` or `Jan 7 at 4:00 PM`, in the device's time.
 * @param {string} [beforeDate] Such as `on `. It is left out before `today`.
 */
export function useDescribeMoment(beforeDate = '') {
  const today = useFromClock(dateIn);
  return (moment) => {
    const date = dateIn(moment);
    const time = preventLineBreaks(formatTime(moment));
    const day = date === today ? 'today' : beforeDate + preventLineBreaks(formatDate(date, today));
    return `${day} at ${time}`;
  };
}
