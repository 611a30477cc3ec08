import { dateIn } from '@toeboard/core/dates.js';
import { useCallback, useSyncExternalStore } from 'react';
import { stopAll } from '../utils/stopAll.js';
import { useAccount } from './useAccount.js';
import { useDevice } from './useDevice.js';
import { useServices } from './useServices.js';

const TICK_MS = 15_000;

/** `now()` gives a Date by the device's clock, corrected by the server's. */
export const useClock = () => useDevice().clock;

/**
 * Something that follows from the time, such as the month. It draws again only when that changes.
 * @param {(now: Date) => string | number | boolean} read
 */
export function useFromClock(read) {
  const clock = useClock();
  const { appState } = useServices();
  const subscribe = useCallback(
    (onTick) => {
      const timer = setInterval(onTick, TICK_MS);
      return stopAll([
        () => clearInterval(timer),
        clock.offset.subscribe(onTick),
        appState.onForeground(onTick),
      ]);
    },
    [clock, appState],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** The date in the company's time zone. */
export function useToday() {
  const { timeZone } = useAccount().company;
  return useFromClock((now) => dateIn(now, timeZone));
}
