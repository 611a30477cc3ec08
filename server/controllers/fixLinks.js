import { linkHolderSchema } from '@toeboard/core/actions/fixLinks.js';
import { id } from '@toeboard/core/fields.js';
import { listLinkHolders, revokeFixLink, sendFixLink } from '../logic/fixLinks.js';
import { idParams } from './params.js';

export const FIX_LINK_ROUTES = [
  {
    method: 'get',
    path: '/inspections/:id/fix-links',
    summary: 'List who can be sent a fix link, and how each link stands',
    access: 'user',
    params: idParams,
    handle: async ({ services, user, params }) => ({
      links: await listLinkHolders(services, user, params.id),
    }),
  },
  {
    method: 'post',
    path: '/inspections/:id/fix-links',
    summary: 'Mail a fix link to the site contact or a responsible party',
    access: 'user',
    params: idParams,
    body: linkHolderSchema,
    handle: ({ services, user, params, body }) =>
      sendFixLink(services, user, { inspectionId: params.id, ...body }),
  },
  {
    method: 'delete',
    path: '/inspections/:id/fix-links/:linkId',
    summary: 'Revoke a fix link',
    access: 'user',
    params: idParams.extend({ linkId: id() }),
    handle: ({ services, user, params }) =>
      revokeFixLink(services, user, { inspectionId: params.id, linkId: params.linkId }),
  },
];
