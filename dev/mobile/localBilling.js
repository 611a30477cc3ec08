import { readValue, writeValue } from '@toeboard/mobile/database/values.js';
import { createBilling } from '@toeboard/mobile/services/billing.js';

const KEPT_PLAN = 'localBillingPlan';

/**
 * Stands in for an app store. It keeps the plan in SQLite, as a store keeps a receipt, and has the
 * dev server grant a purchase at once.
 * @returns {import('@toeboard/mobile/services/billing.js').BillingService}
 */
export function createLocalBilling({ api, db }) {
  const backend = createBilling({ api });

  async function keep(standing) {
    await db.write((sql) => writeValue(sql, KEPT_PLAN, standing.plan));
    return standing;
  }

  const purchase = async () => keep(await api.put('/dev/plan', { plan: 'full' }));

  return {
    getPlan: backend.getPlan,
    startTrial: async () => keep(await backend.startTrial()),
    purchase,
    async restore() {
      const keptPlan = await db.read((sql) => readValue(sql, KEPT_PLAN));
      return keptPlan === 'full' ? purchase() : backend.getPlan();
    },
  };
}
