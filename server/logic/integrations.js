import { invalidField, Problem } from '@toeboard/core/problems.js';
import {
  deleteIntegration,
  findIntegration,
  insertIntegration,
  listIntegrations,
  updateIntegration,
} from '../data/integrations.js';
import { PrivateAddressError } from '../services/webhooks.js';
import { requireOwnGroups } from './groups.js';
import { markReached } from './integrationDelivery.js';
import { CONNECTED, failedWith, providerOf } from './integrationProviders.js';
import { spendTry } from './rateLimits.js';

async function requireIntegration(db, admin, id) {
  const integration = await findIntegration(db, id);
  if (integration?.companyId !== admin.companyId) throw new Problem('not_found');
  return integration;
}

/** @returns {Promise<Error | null>} Why a test message did not arrive. */
async function probe(services, integration) {
  await spendTry(services, 'integrationTest', integration.companyId);
  try {
    await providerOf(integration).sendTest(services, integration);
    return null;
  } catch (err) {
    services.log.warn({ err }, "An integration's test failed");
    return err;
  }
}

export const readIntegrations = ({ db }, admin) => listIntegrations(db, admin.companyId);

/** A failed test does not prevent it, since a receiver may need the new secret before it accepts. */
export async function connect(services, { companyId }, fields) {
  const { db, clock } = services;
  if (fields.groupId) await requireOwnGroups(db, companyId, [fields.groupId], 'groupId');

  const integration = { ...fields, companyId, secret: providerOf(fields).newSecret() };
  const failure = await probe(services, integration);
  if (failure instanceof PrivateAddressError) throw invalidField('address', failure.message);

  const standing = failure ? failedWith(integration, failure) : CONNECTED;
  const { id } = await insertIntegration(db, {
    ...integration,
    ...standing,
    createdAt: clock.now(),
  });
  return findIntegration(db, id);
}

export async function testConnection(services, admin, id) {
  const { db } = services;
  const integration = await requireIntegration(db, admin, id);
  const failure = await probe(services, integration);
  if (failure) await updateIntegration(db, id, failedWith(integration, failure));
  // A waiting report's next try may be hours away.
  else await markReached(services, integration, ['failed', 'retrying']);
  return requireIntegration(db, admin, id);
}

export async function disconnect({ db }, admin, id) {
  await requireIntegration(db, admin, id);
  await deleteIntegration(db, id);
}
