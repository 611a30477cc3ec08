import { nullIfNotFound } from '../api/errors.js';
import { dismissConflict, forgetConflicts, listConflicts } from '../database/conflicts.js';

/** The user's edits that lost to a later one. Putting one back is an ordinary edit. */
export const createConflicts = ({ api, db, events }) => ({
  async dismiss(id) {
    await db.write((sql) => dismissConflict(sql, id));
    events.emit('queued');
  },

  async sendDismissals() {
    for (const { id } of await db.read((sql) => listConflicts(sql, { dismissed: true }))) {
      await api.delete(`/conflicts/${id}`).catch(nullIfNotFound);
      await db.write((sql) => forgetConflicts(sql, [id]));
    }
  },
});
