import { pipeline } from 'node:stream/promises';
import { actionFilterSchema } from '@toeboard/core/actions/lists.js';
import { id } from '@toeboard/core/fields.js';
import { z } from 'zod';
import { countActionsByStatus, exportActions, listActions, readAction } from '../logic/actions.js';
import { printCloseOut } from '../logic/closeOut.js';
import { setReminders, wantsReminders } from '../logic/reminders.js';
import { CSV_TYPE } from '../reports/csv.js';
import { idParams } from './params.js';

const wholeNumber = z.coerce.number().int();

/** Where the page before ended, as its `next` gives it. */
const place = z
  .string()
  .transform((text) => text.split('_'))
  .pipe(z.tuple([wholeNumber, wholeNumber.min(-4).max(0), id()]));

export const ACTION_ROUTES = [
  {
    method: 'get',
    path: '/actions',
    summary: 'List corrective actions with their findings and sites, most urgent first',
    access: 'user',
    query: actionFilterSchema.extend({ after: place.optional() }),
    handle: ({ services, user, query }) => listActions(services, user, query),
  },
  {
    method: 'get',
    path: '/actions.csv',
    summary: 'Download the same list as a spreadsheet',
    access: 'user',
    query: actionFilterSchema,
    produces: 'text/csv',
    async handle({ services, user, query, res }) {
      const csv = await exportActions(services, user, query);
      await pipeline(csv, res.attachment('corrective-actions.csv').type(CSV_TYPE));
    },
  },
  {
    method: 'get',
    path: '/actions/counts',
    summary: 'Count corrective actions by status',
    access: 'user',
    query: actionFilterSchema,
    handle: ({ services, user, query }) => countActionsByStatus(services, user, query),
  },
  {
    method: 'get',
    path: '/actions/:id',
    summary: 'Read one corrective action with its finding and site',
    access: 'user',
    params: idParams,
    handle: ({ services, user, params }) => readAction(services, user, params.id),
  },
  {
    method: 'get',
    path: '/inspections/:id/closeout.pdf',
    summary: "Download an inspection's close-out report",
    access: 'user',
    params: idParams,
    produces: 'application/pdf',
    async handle({ services, user, params, res }) {
      const { fileName, bytes } = await printCloseOut(services, user, params.id);
      res.attachment(fileName).send(bytes);
    },
  },
  {
    method: 'get',
    path: '/account/reminders',
    summary: 'Whether you get the daily reminder of due actions',
    access: 'user',
    handle: async ({ services, user }) => ({ enabled: await wantsReminders(services, user) }),
  },
  {
    method: 'put',
    path: '/account/reminders',
    summary: 'Turn your daily reminder on or off',
    access: 'user',
    body: z.object({ enabled: z.boolean('Send true or false') }),
    async handle({ services, user, body }) {
      await setReminders(services, user, body.enabled);
      return body;
    },
  },
];
