import { useMutation } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useCallback, useEffect, useRef } from 'react';
import { formatCoordinate } from '../utils/coordinates.js';
import { useServices } from './useServices.js';

// A fix from longer before the question may be of the last site, and from longer after, the next.
const FIX_WINDOW_MS = minutesToMilliseconds(2);

async function locate({ location, now }) {
  if (!(await location.allow())) return { isDenied: true };
  const askedAt = now();
  const fix = await location.currentFix();
  return { fix: Math.abs(fix.takenAt - askedAt) < FIX_WINDOW_MS ? fix : null };
}

function stateOf({ isIdle, isPending, data }) {
  if (isIdle) return 'idle';
  if (isPending) return 'locating';
  if (data?.isDenied) return 'denied';
  return data?.fix ? 'found' : 'failed';
}

/**
 * Fills a form's `lat` and `lng` from GPS, unless the user types in them while it is looking.
 * @param {{ atOnce?: boolean }} [options] Whether to look without being asked.
 */
export function useGps({ getValues, setValue }, { atOnce } = {}) {
  const services = useServices();
  const onLateFix = useRef(null);
  const typedText = useCallback(() => getValues(['lat', 'lng']).join(), [getValues]);

  const { mutate, ...search } = useMutation({
    mutationFn: () => locate(services),
    async onSuccess({ fix }, typedBefore) {
      if (!fix || typedText() !== typedBefore) return;
      setValue('lat', formatCoordinate(fix.lat), { shouldValidate: true });
      setValue('lng', formatCoordinate(fix.lng), { shouldValidate: true });
      await onLateFix.current?.(fix);
    },
  });
  const find = useCallback(() => mutate(typedText()), [mutate, typedText]);

  useEffect(() => {
    if (atOnce) find();
  }, [atOnce, find]);

  return {
    state: stateOf(search),
    fix: search.data?.fix,
    find,
    /** Hands over a fix that arrives after the form has been saved. */
    whenLate(handle) {
      onLateFix.current = handle;
    },
  };
}
