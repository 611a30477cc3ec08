import { BOUNDS } from '@toeboard/core/bounds.js';
import { z } from 'zod';
import { requireFile, uploadImage } from '../logic/media.js';

export const MEDIA_ROUTES = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP image',
    access: 'user',
    upload: { maxBytes: BOUNDS.imageBytes },
    handle: ({ services, user, file }) => uploadImage(services, user, file.buffer),
  },
  {
    method: 'get',
    path: '/media/:key',
    summary: 'Download a photo, logo or report',
    access: 'user',
    params: z.object({ key: z.string().regex(/^[\da-f-]{36}_[\da-f]{64}$/) }),
    query: z.object({ size: z.enum(['small']).optional() }),
    produces: 'application/octet-stream',
    async handle({ services, user, params, query, res }) {
      const { path, contentType } = await requireFile(services, user, { ...params, ...query });
      res.type(contentType).sendFile(path, { dotfiles: 'allow' });
    },
  },
];
