import { groupChangeSchema, groupSchema } from '@toeboard/core/accounts/schemas.js';
import { changeGroup, createGroup, readGroups } from '../logic/groups.js';
import { idParams, someOf } from './params.js';

export const GROUP_ROUTES = [
  {
    method: 'get',
    path: '/groups',
    summary: "List the company's groups",
    access: 'user',
    handle: async ({ services, user }) => ({ groups: await readGroups(services, user) }),
  },
  {
    method: 'post',
    path: '/groups',
    summary: 'Create a user group or a company group',
    access: 'admin',
    body: groupSchema,
    handle: ({ services, user, body }) => createGroup(services, user, body),
  },
  {
    method: 'patch',
    path: '/groups/:id',
    summary: "Change a group's name or kind",
    access: 'admin',
    params: idParams,
    body: someOf(groupChangeSchema),
    handle: ({ services, user, params, body }) => changeGroup(services, user, params.id, body),
  },
];
