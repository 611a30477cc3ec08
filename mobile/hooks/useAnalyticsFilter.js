import { useNavigation, useRoute } from '@react-navigation/native';
import { analyticsQuerySchema } from '@toeboard/core/analytics/filter.js';
import { pickBy } from 'es-toolkit';
import { CUSTOM_RANGE, DATE_RANGES, DEFAULT_RANGE } from '../utils/dateRanges.js';
import { useToday } from './useClock.js';

const NO_FILTER = analyticsQuerySchema.parse({});

/**
 * The filter lives in the address, so a reload keeps it and other screens can link to it.
 * `change` unsets whatever it is given as null.
 */
export function useAnalyticsFilter() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const today = useToday();

  const chosen = analyticsQuerySchema.catch(NO_FILTER).parse(params);
  const preset = Object.keys(DATE_RANGES).find((name) => name === params.range) ?? DEFAULT_RANGE;
  const range = chosen.from || chosen.to ? CUSTOM_RANGE : preset;
  return {
    range,
    filter: { ...chosen, ...DATE_RANGES[range]?.on(today) },
    change: (changes) => navigation.replaceParams(pickBy({ ...params, ...changes }, Boolean)),
  };
}
