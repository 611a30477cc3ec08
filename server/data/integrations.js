import { returningOne } from './rows.js';

const COUNTS = `cross join lateral (
  select count(*) filter (where state = 'sent') as sent_count,
    count(*) filter (where state <> 'sent') as waiting_count
  from project_deliveries where integration_id = integrations.id
) as counts`;

const selectIntegrations = (db) => db('integrations').joinRaw(COUNTS);

export const listIntegrations = (db, companyId) =>
  selectIntegrations(db).where({ companyId }).orderBy('createdAt', 'desc');

export const findIntegration = (db, id) => selectIntegrations(db).where({ id }).first();

export const insertIntegration = (db, integration) =>
  returningOne(db('integrations').insert(integration));

export const updateIntegration = (db, id, changes) =>
  db('integrations').where({ id }).update(changes);

export const deleteIntegration = (db, id) => db('integrations').where({ id }).delete();
