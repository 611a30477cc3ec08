import { instant, orEmpty } from '@toeboard/core/fields.js';
import { readPlan, setPlan } from '@toeboard/server/logic/plans.js';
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
  {
    method: 'put',
    path: '/plan',
    summary: "Set the company's plan at once, as support would",
    access: 'admin',
    body: z.object({ plan: z.enum(['full', 'free']) }),
    async handle({ services, user, body }) {
      await setPlan(services, user.companyId, body.plan);
      return readPlan(services, user);
    },
  },
];
