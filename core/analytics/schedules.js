import { z } from 'zod';
import { dateIn, momentOn } from '../dates.js';
import { line, orEmpty, required } from '../fields.js';
import { NO_RECIPIENTS, recipientsSchema } from '../submissions/schemas.js';
import { scopeSchema } from './filter.js';
import { getPeriodStart } from './periods.js';

const HOUR = 7;

export const CADENCES = {
  weekly: { label: 'Weekly', unit: 'week', when: 'Mondays at 7:00 AM' },
  monthly: { label: 'Monthly', unit: 'month', when: 'the 1st at 7:00 AM' },
};

export const scheduleSchema = z.object({
  name: required(line(100), 'Name the report'),
  cadence: z.enum(Object.keys(CADENCES), 'Choose weekly or monthly'),
  recipients: recipientsSchema.min(1, NO_RECIPIENTS),
  filterJson: orEmpty(scopeSchema, {}),
});

export const runMomentOn = (date, timeZone) => momentOn(date, timeZone, HOUR);

/** The first Monday, or 1st, whose hour in `timeZone` is still to come. */
export function nextRunDate(cadence, now, timeZone) {
  const { unit } = CADENCES[cadence];
  const current = getPeriodStart(dateIn(now, timeZone), unit);
  const isToCome = runMomentOn(current, timeZone) > now.toISOString();
  return isToCome ? current : getPeriodStart(current, unit, 1);
}
