import { instant } from '@toeboard/core/fields.js';
import { pushSchema } from '@toeboard/core/sync/wire.js';
import { dismissConflictCopy } from '../logic/conflictCopies.js';
import { pullRecords } from '../logic/pull.js';
import { pushRecords } from '../logic/push.js';
import { pagedQuery } from './paging.js';
import { idParams } from './params.js';

export const SYNC_ROUTES = [
  {
    method: 'post',
    path: '/sync',
    summary: 'Push records, and get a result for each',
    access: 'user',
    body: pushSchema,
    handle: ({ services, user, body }) => pushRecords(services, user, body),
  },
  {
    method: 'get',
    path: '/sync',
    summary: 'Pull the working set, or what has changed since a cursor',
    access: 'user',
    query: pagedQuery({ since: instant(), began: instant() }),
    handle: ({ services, user, query }) => pullRecords(services, user, query),
  },
  {
    method: 'delete',
    path: '/conflicts/:id',
    summary: 'Dismiss one of your conflict copies',
    access: 'user',
    params: idParams,
    handle: ({ services, user, params }) => dismissConflictCopy(services, user, params.id),
  },
];
