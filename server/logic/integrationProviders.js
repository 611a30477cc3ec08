import { randomBytes, randomUUID } from 'node:crypto';
import { findCompany } from '../data/companies.js';
import { findContent } from '../data/records.js';
import { connectionTestMail } from '../mail/integrations.js';
import { submittedEvent, testEvent } from '../reports/webhookEvents.js';
import { explainMailFailure } from '../services/mailer.js';
import { WebhookError } from '../services/webhooks.js';
import { mailCarrying } from './deliveries.js';
import { messageIdFor } from './mail.js';

const projectEmail = {
  newSecret: () => null,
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

const webhook = {
  newSecret: () => `whsec_${randomBytes(24).toString('base64')}`,
  destinationOf: ({ address, projectRef }) => `${address} ${projectRef}`,
  explain: (error) =>
    error instanceof WebhookError ? error.message : 'The event could not be sent.',

  sendTest: ({ webhooks, clock }, integration) =>
    webhooks.post(integration, randomUUID(), testEvent(integration, clock.now())),

  async sendReport({ db, webhooks }, integration, { id, submission, link: { url } }) {
    const { inspection } = await findContent(db, submission.inspectionId);
    const event = submittedEvent(integration, { inspection, submission, url });
    await webhooks.post(integration, id, event);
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
