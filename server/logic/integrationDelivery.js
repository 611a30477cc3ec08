import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { uniqBy } from 'es-toolkit';
import { findIntegration, listIntegrations, updateIntegration } from '../data/integrations.js';
import {
  endProjectDelivery,
  insertProjectDeliveries,
  requeueProjectDeliveries,
  startProjectDelivery,
} from '../data/projectDeliveries.js';
import { findSubmission } from '../data/submissions.js';
import { isRefusal } from '../services/mailer.js';
import { buildDownloadLink } from './downloads.js';
import { CONNECTED, failedWith, providerOf } from './integrationProviders.js';

const JOB = 'deliver-to-project';

const covers = (integration, inspection) =>
  integration.groupId
    ? integration.groupId === inspection.groupId
    : getSiteKey(integration) === getSiteKey(inspection);

/** Queues a submitted report for each project that is connected to its site or its group. */
export async function queueForProjects({ jobs }, trx, { inspection, submission }) {
  const integrations = await listIntegrations(trx, inspection.companyId);
  const covering = integrations.filter((integration) => covers(integration, inspection));
  const projects = uniqBy(covering, (one) => providerOf(one).destinationOf(one));
  if (projects.length === 0) return;

  const deliveries = projects.map(({ id }) => ({
    integrationId: id,
    submissionId: submission.id,
    state: 'queued',
    queuedAt: submission.sentAt,
  }));
  await jobs.queue(trx, JOB, await insertProjectDeliveries(trx, deliveries));
}

/** Records that a project was reached, and sends it now the reports in one of `states`. */
export const markReached = ({ db, jobs, clock }, { id }, states) =>
  db.transaction(async (trx) => {
    await updateIntegration(trx, id, CONNECTED);
    const missed = await requeueProjectDeliveries(trx, { integrationId: id, states }, clock.now());
    if (missed.length > 0) await jobs.queue(trx, JOB, missed);
  });

/** The job that hands one report to one project. Disconnecting ends its retries. */
export async function deliverToProject(services, { id, round }, { isLastTry }) {
  const { db, config } = services;
  const delivery = await startProjectDelivery(db, { id, round });
  const integration = delivery && (await findIntegration(db, delivery.integrationId));
  if (!integration) return;

  const submission = await findSubmission(db, delivery.submissionId);
  const link = buildDownloadLink(config, delivery);
  try {
    await providerOf(integration).sendReport(services, integration, { id, submission, link });
  } catch (error) {
    await endProjectDelivery(db, id, isRefusal(error) || isLastTry ? 'failed' : 'retrying');
    await updateIntegration(db, integration.id, failedWith(integration, error));
    if (isRefusal(error)) return;
    throw error;
  }
  await endProjectDelivery(db, id, 'sent');
  await markReached(services, integration, ['failed']);
}
