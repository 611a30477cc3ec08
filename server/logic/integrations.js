import { invalidField, Problem } from '@toeboard/core/problems.js';
import {
  deleteIntegration,
  findIntegration,
  insertIntegration,
  listIntegrations,
  updateIntegration,
} from '../data/integrations.js';
import { PrivateAddressError } from '../services/webhooks.js';
import { decryptText } from './encryption.js';
import { requireOwnGroups } from './groups.js';
import { markReached } from './integrationDelivery.js';
import { CONNECTED, failedWith, providerOf, UNREADABLE_SECRET } from './integrationProviders.js';
import { spendTry } from './rateLimits.js';

async function requireIntegration(db, admin, id) {
  const integration = await findIntegration(db, id);
  if (integration?.companyId !== admin.companyId) throw new Problem('not_found');
  return integration;
}

/** An integration as the API returns it, with its signing secret decrypted. */
async function presentIntegration({ config }, { encryptedSecret, ...integration }) {
  if (!encryptedSecret) return { ...integration, secret: null };
  const secret = await decryptText(config, encryptedSecret);
  return { ...integration, secret, ...(!secret && UNREADABLE_SECRET) };
}

/** Replaces a signing secret that was encrypted under another AUTH_SECRET. */
async function replaceUnreadableSecret({ db, config }, integration) {
  const { id, encryptedSecret } = integration;
  if (!encryptedSecret || (await decryptText(config, encryptedSecret))) return integration;
  const changes = { encryptedSecret: await providerOf(integration).createEncryptedSecret(config) };
  await updateIntegration(db, id, changes);
  return { ...integration, ...changes };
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

export async function readIntegrations(services, admin) {
  const integrations = await listIntegrations(services.db, admin.companyId);
  return Promise.all(integrations.map((integration) => presentIntegration(services, integration)));
}

/** A failed test does not prevent it, since a receiver may need the new secret before it accepts. */
export async function connect(services, { companyId }, fields) {
  const { db, config, clock } = services;
  if (fields.groupId) await requireOwnGroups(db, companyId, [fields.groupId], 'groupId');

  const encryptedSecret = await providerOf(fields).createEncryptedSecret(config);
  const integration = { ...fields, companyId, encryptedSecret };
  const failure = await probe(services, integration);
  if (failure instanceof PrivateAddressError) throw invalidField('address', failure.message);

  const standing = failure ? failedWith(integration, failure) : CONNECTED;
  const { id } = await insertIntegration(db, {
    ...integration,
    ...standing,
    createdAt: clock.now(),
  });
  return presentIntegration(services, await findIntegration(db, id));
}

export async function testConnection(services, admin, id) {
  const { db } = services;
  const stored = await requireIntegration(db, admin, id);
  const integration = await replaceUnreadableSecret(services, stored);
  const failure = await probe(services, integration);
  if (failure) await updateIntegration(db, id, failedWith(integration, failure));
  // A waiting report's next try may be hours away.
  else await markReached(services, integration, ['failed', 'retrying']);
  return presentIntegration(services, await requireIntegration(db, admin, id));
}

export async function disconnect({ db }, admin, id) {
  await requireIntegration(db, admin, id);
  await deleteIntegration(db, id);
}
