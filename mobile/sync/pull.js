import { differenceBy, partition } from 'es-toolkit';
import { pullReply } from '../api/replies.js';
import { forgetConflicts, listConflicts, putConflicts } from '../database/conflicts.js';
import { doubtInspections, forgetUnconfirmed } from '../database/inspections.js';
import { readValue, writeValue } from '../database/values.js';
import { storePulled } from './serverVersions.js';

const idOf = ({ id }) => id;

/** @returns {Promise<number>} How many conflicts the user has not been told of. */
async function storeConflicts(sql, conflicts, isFreshStart) {
  const [dismissed, open] = partition(conflicts, (conflict) => conflict.dismissed);
  const gone = isFreshStart ? differenceBy(await listConflicts(sql), open, idOf) : dismissed;
  await forgetConflicts(sql, gone.map(idOf));
  return putConflicts(sql, open);
}

/** Brings what has changed. The cursor moves only with the last page, so a break loses nothing. */
export async function pull({ api, db, clock, events }) {
  const since = await db.read((sql) => readValue(sql, 'cursor'));
  let isFreshStart = false;
  let path = since ? `/sync?since=${encodeURIComponent(since)}` : '/sync';

  while (path) {
    const page = await api.get(path, undefined, { reply: pullReply });
    await clock.correct(page.serverTime);
    const startsAfresh = page.reset || path === '/sync';
    isFreshStart ||= startsAfresh;

    const newConflictCount = await db.write(async (sql) => {
      if (startsAfresh) await doubtInspections(sql);
      await storePulled(sql, page.records);
      if (page.next) return 0;

      await forgetUnconfirmed(sql);
      await writeValue(sql, 'cursor', page.since);
      await writeValue(sql, 'lastSyncedAt', page.serverTime);
      return storeConflicts(sql, page.conflicts, isFreshStart);
    });
    if (newConflictCount > 0) events.emit('conflicts', newConflictCount);
    path = page.next;
  }
}
