import { dateIn, formatDate, formatTime } from '@toeboard/core/dates.js';
import { useFromClock } from './useClock.js';

/** Gives a function from a moment to `today at 4:00 PM` or `Jan 7 at 4:00 PM`, in the device's time. */
export function useDescribeMoment() {
  const today = useFromClock(dateIn);
  return (moment) => {
    const date = dateIn(moment);
    return `${date === today ? 'today' : formatDate(date, today)} at ${formatTime(moment)}`;
  };
}
