import mitt from 'mitt';
import { readValue, writeValue } from '../database/values.js';
import { openAccount } from './account.js';
import { createAllowance } from './allowance.js';
import { createChecklists } from './checklists.js';
import { createConflicts } from './conflicts.js';
import { createInspections } from './inspections.js';
import { createPhotos } from './photos.js';
import { createRecords } from './records.js';
import { createSends } from './sends.js';
import { createSync } from './sync.js';
import { createUploads } from './uploads.js';

/**
 * A workspace's events. `on` returns the function that stops listening.
 * - `saving`, `notSaved`: edits are on their way to the database, or did not get there.
 * - `change`: a transaction was committed.
 * - `queued`, `retried`: there is work to send soon, or at once.
 * - `counted`: the server has counted something against the plan.
 * - `passEnded`, `sent`, `refusal`, `uploadFailed`, `conflicts`: what came of syncing.
 */
function createEvents() {
  const { on, off, emit } = mitt();
  return {
    emit,
    on(name, listener) {
      on(name, listener);
      return () => off(name, listener);
    },
  };
}

// One for each user of an install, so that two people who share a tablet can still conflict.
async function ensureDeviceId(sql, newId) {
  const deviceId = (await readValue(sql, 'deviceId')) ?? newId();
  await writeValue(sql, 'deviceId', deviceId);
  return deviceId;
}

/** One user's share of the device: their rows, files and queues, and nobody else's. */
export async function openWorkspace({ services, database, connection, clock }, userId, api) {
  const events = createEvents();
  const db = database.forUser(userId, (change) => events.emit('change', change));
  const deviceId = await db.write((sql) => ensureDeviceId(sql, services.newId));
  const billing = services.createBilling({ api, db });
  const context = { services, connection, clock, api, billing, db, events, userId, deviceId };

  const account = await openAccount(context);
  const photos = createPhotos(context, account);
  const allowance = createAllowance(context, account);
  const subjects = {
    account,
    photos,
    allowance,
    checklists: createChecklists(context),
    conflicts: createConflicts(context),
    inspections: createInspections(context),
    records: createRecords(context, account, allowance),
    sends: createSends(context),
    uploads: createUploads(context, photos),
  };
  await subjects.records.recoverSetAside();
  return { api, billing, db, events, ...subjects, sync: createSync(context, subjects) };
}
