import { differenceBy, partition } from 'es-toolkit';
import { LONG_TIMEOUT_MS } from '../api/client.js';
import { pullReply } from '../api/replies.js';
import { forgetConflicts, listConflicts, putConflicts } from '../database/conflicts.js';
import { doubtInspections, forgetUnconfirmed } from '../database/inspections.js';
import { readValue, writeValue } from '../database/values.js';
import { storePulled } from './serverVersions.js';

const FIRST_PAGE = '/sync';
const FAR_BEHIND_MS = 10 * 60_000;

const idOf = ({ id }) => id;

/** @returns {Promise<number>} How many conflicts the user has not been told of. */
async function storeConflicts(sql, conflicts, isFreshStart) {
  const [dismissed, open] = partition(conflicts, (conflict) => conflict.dismissed);
  const gone = isFreshStart ? differenceBy(await listConflicts(sql), open, idOf) : dismissed;
  await forgetConflicts(sql, gone.map(idOf));
  return putConflicts(sql, open);
}

/** Where an unfinished pull goes on, or else where the next one starts. */
async function readPlace(sql, now) {
  const unfinished = await readValue(sql, 'unfinishedPull');
  const since = await readValue(sql, 'cursor');
  if (unfinished || !since) return { path: FIRST_PAGE, ...unfinished, mayBeBulky: true };

  const mayBeBulky = now - Date.parse(await readValue(sql, 'lastSyncedAt')) > FAR_BEHIND_MS;
  return { path: `/sync?since=${encodeURIComponent(since)}`, mayBeBulky };
}

/**
 * Brings the next page of what has changed. The place is stored with each page, so a pull that is
 * broken off loses nothing and goes on from there.
 * @returns {Promise<boolean>} Whether there are more.
 */
export async function pullPage({ api, db, clock, events }) {
  const { path, mayBeBulky, ...place } = await db.read((sql) => readPlace(sql, clock.now()));
  const options = { reply: pullReply, ...(mayBeBulky && { timeout: LONG_TIMEOUT_MS }) };
  const page = await clock.correctBy(() => api.get(path, undefined, options));
  const startsAfresh = page.reset || path === FIRST_PAGE;
  const isFreshStart = startsAfresh || Boolean(place.isFreshStart);

  const newConflictCount = await db.write(async (sql) => {
    if (startsAfresh) await doubtInspections(sql);
    await storePulled(sql, page.records);
    await writeValue(sql, 'unfinishedPull', page.next && { path: page.next, isFreshStart });
    if (page.next) return 0;

    await forgetUnconfirmed(sql);
    await writeValue(sql, 'cursor', page.since);
    await writeValue(sql, 'lastSyncedAt', page.serverTime);
    return storeConflicts(sql, page.conflicts, isFreshStart);
  });
  if (newConflictCount > 0) events.emit('conflicts', newConflictCount);
  return page.next !== null;
}
