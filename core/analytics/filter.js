import { z } from 'zod';
import { calendarDate, id, line } from '../fields.js';
import { siteFilter } from '../inspections/sites.js';

const BAD_SEVERITY = 'Choose a severity from 1 to 4';

// A form holds an unset filter as null, and a query string as ''.
const orUnset = (schema) =>
  z.preprocess((value) => (value === '' ? undefined : (value ?? undefined)), schema.optional());

/** Every filter but the dates: what a schedule saves. */
export const scopeSchema = z.object({
  groupId: orUnset(id()),
  site: orUnset(siteFilter()),
  checklistId: orUnset(id()),
  standard: orUnset(line()),
  severity: orUnset(z.coerce.number(BAD_SEVERITY).pipe(z.literal([1, 2, 3, 4], BAD_SEVERITY))),
  inspectorId: orUnset(id()),
});

export const SCOPE_LABELS = {
  site: 'Site',
  groupId: 'Group',
  checklistId: 'Checklist',
  inspectorId: 'Inspector',
  standard: 'Standard',
  severity: 'Severity',
};

/** Both days are included. */
export const dateRangeSchema = z
  .object({ from: orUnset(calendarDate()), to: orUnset(calendarDate()) })
  .refine(({ from, to }) => !(from > to), {
    path: ['to'],
    error: 'Choose a last day on or after the first',
  });

export const analyticsFilterSchema = dateRangeSchema.safeExtend(scopeSchema.shape);

export const RANKINGS = { site: 'Sites', group: 'Groups', inspector: 'Inspectors' };

export const analyticsQuerySchema = analyticsFilterSchema.safeExtend({
  rankBy: z.enum(Object.keys(RANKINGS), 'Rank by site, group or inspector').default('site'),
});
