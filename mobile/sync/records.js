import { problemFrom } from '../api/errors.js';
import { findRows } from '../database/records.js';
import { forgetSetAside, listSetAside, putAside } from '../database/setAside.js';
import { applyEdit, writeEdits } from './edits.js';
import { postRows } from './push.js';
import { discardRefused, retryRefused } from './refusals.js';
import { storePulled } from './serverVersions.js';

/** The one write path: edits go to SQLite, and sync sends them on. Free must be online. */
export function createRecords(context, account, allowance) {
  const { db, events, clock, services } = context;
  const queued = new Set();
  const currentAuthor = () => ({
    user: account.state.getState().user,
    now: clock.now().toISOString(),
  });

  return {
    /** Saves whole or partial records, all or none. Screens hear of them before the disk does. */
    async save(edits) {
      const refusal = allowance.refusalOf();
      if (refusal) throw refusal;

      const saving = { edits, author: currentAuthor() };
      queued.add(saving);
      events.emit('saving', saving);
      try {
        await db.write((sql) => {
          queued.delete(saving);
          return writeEdits(sql, edits, saving.author);
        });
      } catch (error) {
        queued.delete(saving);
        events.emit('notSaved');
        throw error;
      }
      events.emit('queued');
    },

    /** Keeps an edit that the plan refuses for now, in case the app ends before it can be saved. */
    setAside: (edit) => db.write((sql) => putAside(sql, edit)),

    forgetSetAside: (id) => db.write((sql) => forgetSetAside(sql, id)),

    /** Makes unsent work of what was still set aside when the app ended. */
    async recoverSetAside() {
      for (const edit of await db.read(listSetAside)) {
        const recovering = db.write(async (sql) => {
          await writeEdits(sql, [edit], currentAuthor());
          await forgetSetAside(sql, edit.id);
        });
        // It stays for the next start, and must not keep the app from opening.
        await recovering.catch(services.log);
      }
    },

    /** Whether an edit of this record is still waiting for its turn at the database. */
    isBeingSaved: (id) => [...queued].some(({ edits }) => edits.some((edit) => edit.id === id)),

    /** Asks the server first, so that a new record it refuses is never left on the device. */
    async createOnServer(edit) {
      const record = applyEdit(undefined, edit, currentAuthor());
      const result = (await postRows(context, [{ record }])).get(record.id);
      if (result.error) throw problemFrom(result.error);
      const accepted = result.record ?? { ...record, updatedAt: result.updatedAt };
      await db.write((sql) => storePulled(sql, [accepted]));
      events.emit('counted');
    },

    /** Tries a refused record again, with the others of its inspection, on which it may depend. */
    async retry(id) {
      await db.write(async (sql) => {
        const { inspectionId } = (await findRows(sql, [id])).get(id);
        await retryRefused(sql, (row) => row.inspectionId === inspectionId);
      });
      events.emit('retried');
    },

    discard: (ids) => db.write((sql) => discardRefused(sql, ids)),
  };
}
