import { getSiteKey } from '@toeboard/core/inspections/sites.js';

/** Enough of each of a site's inspections to tell which came before which. */
export const listInspectionsAt = (db, inspection) =>
  db('inspections')
    .where({ companyId: inspection.companyId, siteKey: getSiteKey(inspection), deleted: false })
    .select('id', 'groupId', 'siteName', 'client', 'status', 'startedAt');
