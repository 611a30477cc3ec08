import { useMemo } from 'react';
import { useAccount } from './useAccount.js';
import { useToday } from './useClock.js';

/** The company's time zone and the date that it is there, by which everything is due. */
export function useCalendar() {
  const { timeZone } = useAccount().company;
  const today = useToday();
  return useMemo(() => ({ today, timeZone }), [today, timeZone]);
}
