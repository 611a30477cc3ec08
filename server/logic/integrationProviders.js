import { randomBytes, randomUUID } from 'node:crypto';
import { findCompany } from '../data/companies.js';
import { findContent } from '../data/records.js';
import { connectionTestMail } from '../mail/integrations.js';
import { submittedEvent, testEvent } from '../reports/webhookEvents.js';
import { explainMailFailure } from '../services/mailer.js';
import { WebhookError } from '../services/webhooks.js';
import { mailCarrying } from './deliveries.js';
import { decryptText, encryptText } from './encryption.js';
import { messageIdFor } from './mail.js';

export const UNREADABLE_SECRET = {
  status: 'error',
  reason:
    "The server's key has changed, so the signing secret can no longer be read. Send a test to get a new secret, and enter that on your project platform.",
};

const projectEmail = {
  createEncryptedSecret: () => null,
  destinationOf: ({ address }) => address,
  explain: explainMailFailure,

  async sendTest({ db, mailer }, { companyId, projectRef, address }) {
    const { name: companyName } = await findCompany(db, companyId);
    await mailer.send({ to: address, ...connectionTestMail({ companyName, projectRef }) });
  },

  async sendReport(services, { address }, { id, submission, link }) {
    await services.mailer.send({
      ...(await mailCarrying(services, submission, { link })),
      to: address,
      messageId: messageIdFor(services.config, id),
    });
  },
};

async function postEvent({ config, webhooks }, { address, encryptedSecret }, id, event) {
  const secret = await decryptText(config, encryptedSecret);
  if (!secret) throw new WebhookError(UNREADABLE_SECRET.reason);
  await webhooks.post({ address, secret }, id, event);
}

const webhook = {
  createEncryptedSecret: (config) =>
    encryptText(config, `whsec_${randomBytes(24).toString('base64')}`),
  destinationOf: ({ address, projectRef }) => `${address} ${projectRef}`,
  explain: (error) =>
    error instanceof WebhookError ? error.message : 'The event could not be sent.',

  sendTest: (services, integration) =>
    postEvent(services, integration, randomUUID(), testEvent(integration, services.clock.now())),

  async sendReport(services, integration, { id, submission, link: { url } }) {
    const { inspection } = await findContent(services.db, submission.inspectionId);
    const event = submittedEvent(integration, { inspection, submission, url });
    await postEvent(services, integration, id, event);
  },
};

const BY_NAME = { project_email: projectEmail, webhook };

/** How an integration reaches its project. A send throws, and `explain` words that for an admin. */
export const providerOf = ({ provider }) => BY_NAME[provider];

export const CONNECTED = { status: 'connected', reason: '' };

export const failedWith = (integration, error) => ({
  status: 'error',
  reason: providerOf(integration).explain(error),
});
