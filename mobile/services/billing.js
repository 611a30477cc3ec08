import { z } from 'zod';

/**
 * Each call resolves to the plan as the backend then has it, since the backend alone decides.
 * @typedef {object} BillingService
 * @property {() => Promise<Standing>} getPlan
 * @property {() => Promise<Standing>} startTrial
 * @property {() => Promise<Standing>} purchase The plan is not yet `full` while it is pending.
 * @property {() => Promise<Standing>} restore
 *
 * @typedef {import('@toeboard/core/plans/standing.js').Standing} Standing
 */

const AS_PLAN = { reply: z.object({ plan: z.string(), month: z.string() }) };

/**
 * Billing by way of support: a purchase is a request, which they grant on the backend.
 * @returns {BillingService}
 */
export function createBilling({ api }) {
  const getPlan = () => api.get('/plan', undefined, AS_PLAN);
  return {
    getPlan,
    startTrial: () => api.post('/plan/trial', undefined, AS_PLAN),
    purchase: () => api.post('/plan/upgrade-request', undefined, AS_PLAN),
    restore: getPlan,
  };
}
