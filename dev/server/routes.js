import { instant, orEmpty } from '@toeboard/core/fields.js';
import { z } from 'zod';

/**
 * Routes under /api/dev, which only the dev server mounts.
 * @type {import('@toeboard/server/controllers/api.js').Route[]}
 */
export const DEV_ROUTES = [
  {
    method: 'put',
    path: '/clock',
    summary: "Move the server's clock to `now`, or back to the real time",
    access: 'public',
    body: z.object({ now: orEmpty(instant()) }),
    handle({ services: { clock }, body }) {
      clock.set(body.now ?? new Date());
      return { now: clock.now() };
    },
  },
];
