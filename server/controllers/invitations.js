import { acceptInvitationSchema, invitationSchema } from '@toeboard/core/accounts/schemas.js';
import {
  acceptInvitation,
  invite,
  readInvitations,
  resendInvitation,
  revokeInvitation,
} from '../logic/invitations.js';
import { sessionRoute } from './auth.js';
import { idParams } from './params.js';

export const INVITATION_ROUTES = [
  {
    method: 'post',
    path: '/auth/invite',
    summary: 'Invite someone into the company by mail',
    access: 'admin',
    body: invitationSchema,
    handle: ({ services, user, body }) => invite(services, user, body),
  },
  sessionRoute({
    path: '/auth/accept',
    summary: 'Accept an invitation',
    body: acceptInvitationSchema,
    open: ({ services, body }) => acceptInvitation(services, body),
  }),
  {
    method: 'get',
    path: '/invitations',
    summary: 'List the invitations that have not been accepted',
    access: 'admin',
    handle: async ({ services, user }) => ({ invitations: await readInvitations(services, user) }),
  },
  {
    method: 'post',
    path: '/invitations/:id/resend',
    summary: 'Mail an invitation again, with a new code',
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => resendInvitation(services, user, params.id),
  },
  {
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Revoke an invitation',
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => revokeInvitation(services, user, params.id),
  },
];
