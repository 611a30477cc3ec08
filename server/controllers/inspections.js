import { instant, line } from '@toeboard/core/fields.js';
import { INSPECTION_STATUSES } from '@toeboard/core/inspections/status.js';
import { z } from 'zod';
import { listInspections, openInspection, setArchived } from '../logic/inspections.js';
import { pagedQuery } from './paging.js';
import { idParams } from './params.js';

const archiveRoute = (method, archived, summary) => ({
  method,
  path: '/inspections/:id/archive',
  summary,
  access: 'user',
  params: idParams,
  handle: ({ services, user, params }) => setArchived(services, user, { ...params, archived }),
});

export const INSPECTION_ROUTES = [
  {
    method: 'get',
    path: '/inspections',
    summary: 'Search inspections by site, client or inspector, newest first',
    access: 'user',
    query: pagedQuery({
      search: line(),
      status: z.enum(Object.keys(INSPECTION_STATUSES)),
      archived: z.stringbool(),
      startedFrom: instant(),
    }),
    handle: ({ services, user, query }) => listInspections(services, user, query),
  },
  {
    method: 'get',
    path: '/inspections/:id',
    summary: 'Read an inspection, with its seal and the records under it',
    access: 'user',
    params: idParams,
    handle: ({ services, user, params }) => openInspection(services, user, params.id),
  },
  archiveRoute('put', true, 'Archive a submitted inspection'),
  archiveRoute('delete', false, 'Bring back an archived inspection'),
];
