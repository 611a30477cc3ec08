import { integrationSchema } from '@toeboard/core/integrations/schemas.js';
import { connect, disconnect, readIntegrations, testConnection } from '../logic/integrations.js';
import { idParams } from './params.js';

export const INTEGRATION_ROUTES = [
  {
    method: 'get',
    path: '/integrations',
    summary: 'List the connected projects, newest first',
    access: 'admin',
    handle: async ({ services, user }) => ({
      integrations: await readIntegrations(services, user),
    }),
  },
  {
    method: 'post',
    path: '/integrations',
    summary: 'Connect a project to one site or group, and send it a test',
    access: 'admin',
    body: integrationSchema,
    handle: ({ services, user, body }) => connect(services, user, body),
  },
  {
    method: 'post',
    path: '/integrations/:id/test',
    summary: 'Send a project a test, and if it arrives, the reports that it missed',
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => testConnection(services, user, params.id),
  },
  {
    method: 'delete',
    path: '/integrations/:id',
    summary: 'Disconnect a project',
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => disconnect(services, user, params.id),
  },
];
