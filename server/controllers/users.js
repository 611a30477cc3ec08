import { userChangeSchema } from '@toeboard/core/accounts/schemas.js';
import { changeUser, readUsers } from '../logic/users.js';
import { idParams } from './params.js';

export const USER_ROUTES = [
  {
    method: 'get',
    path: '/users',
    summary: "List the company's users",
    access: 'admin',
    handle: async ({ services, user }) => ({ users: await readUsers(services, user) }),
  },
  {
    method: 'patch',
    path: '/users/:id',
    summary: "Change a user's role or groups, or deactivate them",
    access: 'admin',
    params: idParams,
    body: userChangeSchema,
    handle: ({ services, user, params, body }) => changeUser(services, user, params.id, body),
  },
];
