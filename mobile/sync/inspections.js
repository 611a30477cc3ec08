import { nullIfNotFound } from '../api/errors.js';
import { inspectionReply, thingReply } from '../api/replies.js';
import { listInspections, refreshSummaries } from '../database/inspections.js';
import { findRows, listRecordsOf } from '../database/records.js';
import { storePulled } from './serverVersions.js';

const pathOf = (id) => `/inspections/${encodeURIComponent(id)}`;

export function createInspections({ api, db, services }) {
  async function fetchOlder(id) {
    const reply = await api
      .get(pathOf(id), undefined, { reply: inspectionReply })
      .catch(nullIfNotFound);
    if (!reply) return [];

    const { contentHash, ...inspection } = reply.inspection;
    return db.write(async (sql) => {
      const wasPulledMeanwhile = (await findRows(sql, [id])).has(id);
      if (!wasPulledMeanwhile) await storePulled(sql, [inspection, ...reply.records]);
      return listRecordsOf(sql, id);
    });
  }

  return {
    list(filters) {
      // A device with no room left still shows its list, with the summaries that it has.
      db.write(refreshSummaries).catch(services.log);
      // Queued right behind it, so that no page of a pull comes between the two.
      return db.read((sql) => listInspections(sql, filters));
    },

    /** All of an inspection's records; none if it is unknown. An older one is fetched and kept. */
    async recordsOf(id) {
      const records = await db.read((sql) => listRecordsOf(sql, id));
      return records.length > 0 ? records : fetchOlder(id);
    },

    async setArchived(id, isArchived) {
      const call = isArchived ? api.put : api.delete;
      const inspection = await call(`${pathOf(id)}/archive`, undefined, { reply: thingReply });
      await db.write(async (sql) => {
        // An inspection on the device is always whole, so an older one is left for a pull to bring.
        if ((await findRows(sql, [id])).has(id)) await storePulled(sql, [inspection]);
        sql.announce('archive');
      });
    },
  };
}
