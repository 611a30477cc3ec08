import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setPlan } from '@toeboard/server/logic/plans.js';
import { createLocalBilling } from '../../dev/mobile/localBilling.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { answerWith, Phone } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

/** A free company's phone. The test server lacks the dev routes, so that call is intercepted. */
async function createFreeCompany() {
  const admin = await server.signUp({ plan: 'free' });
  const phone = await Phone.of(server, admin);
  const changePlan = (plan) => setPlan(server.services, admin.company.id, plan);
  phone.intercept(/PUT \/dev\/plan/, async (_deliver, { data }) => {
    await changePlan(JSON.parse(data).plan);
    return answerWith(200, await admin.ok.get('/plan'))();
  });
  return { phone, changePlan };
}

test('restore() grants nothing without an earlier purchase', async () => {
  const { phone } = await createFreeCompany();

  const { plan } = await createLocalBilling(phone.workspace).restore();

  assert.equal(plan, 'free');
});

test('restore() grants the full plan again after a purchase and a restart', async () => {
  const { phone, changePlan } = await createFreeCompany();
  await createLocalBilling(phone.workspace).purchase();
  await changePlan('free');
  await phone.restart();

  const { plan } = await createLocalBilling(phone.workspace).restore();

  assert.equal(plan, 'full');
});
