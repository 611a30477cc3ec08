import { createApi } from '../api/client.js';
import { createConnection } from '../api/connection.js';
import { openDatabase } from '../database/database.js';
import { openClock } from './clock.js';
import { openSession } from './session.js';

/** Stands for the user in rows that belong to the device itself. */
const NO_USER = '';

/**
 * Opens the database and the last session. Nothing syncs by itself until `keepInSync` is called.
 * @param {import('../services/createServices.js').Services} services
 * @param {(takeOver: () => void) => void} [onBlocked] Another browser tab holds the database.
 */
export async function openDevice(services, onBlocked) {
  const opening = services.sqlite
    .open({ onBlocked, beforeHandOver: async () => (await opening).close() })
    .then(openDatabase);
  const database = await opening;
  const db = database.forUser(NO_USER);
  const connection = createConnection(services.http);
  const clock = await openClock(db, services.now);
  const session = await openSession({ services, database, connection, clock }, db);
  return { connection, clock, session, api: createApi(connection.send), close: database.close };
}

const held = new WeakMap();

/**
 * Shares one open device, and so one queue, between the screens and the background task.
 * @returns {{ opened: ReturnType<typeof openDevice>, release: () => Promise<void> }}
 */
export function holdDevice(services, onBlocked) {
  const share = held.get(services) ?? { opened: openDevice(services, onBlocked), holderCount: 0 };
  held.set(services, share);
  share.holderCount += 1;

  async function release() {
    share.holderCount -= 1;
    if (share.holderCount > 0) return;
    held.delete(services);
    const [{ value: device }] = await Promise.allSettled([share.opened]);
    await device?.close();
  }
  return { opened: share.opened, release };
}

/** One pass for when the system wakes the app. Resolves to whether all went well. */
export async function syncInBackground(services) {
  const { opened, release } = holdDevice(services);
  try {
    const { workspace } = (await opened).session.state.getState();
    return !(await workspace?.sync.sendWork());
  } finally {
    await release();
  }
}
