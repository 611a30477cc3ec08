import { mapKeys, mapValues, Mutex } from 'es-toolkit';
import { StorageError } from './StorageError.js';
import { MIGRATIONS } from './migrations.js';

/**
 * What a query runs on. `$user` is always bound; arrays and objects are bound as JSON.
 * @typedef {object} Sql
 * @property {(text: string, params?: object) => Promise<object[]>} all
 * @property {(text: string, params?: object) => Promise<{ changes: number }>} run
 * @property {(topic: string, rows?: object[]) => void} announce Says what a write changed.
 *   Listeners hear of it once it is committed.
 */

const CACHE_KILOBYTES = 32_000;

const bindable = (value) =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : (value ?? null);

function sqlFor(sqlite, user, change) {
  const bind = (params) => mapKeys(mapValues({ ...params, user }, bindable), (_, key) => `$${key}`);
  return {
    all: (text, params) => sqlite.getAllAsync(text, bind(params)),
    run: (text, params) => sqlite.runAsync(text, bind(params)).catch(StorageError.raise),
    announce(topic, rows = []) {
      change.topics.add(topic);
      change.rows = change.rows.concat(rows);
    },
  };
}

async function inTransaction(sqlite, work) {
  await sqlite.execAsync('BEGIN');
  try {
    const result = await work();
    await sqlite.execAsync('COMMIT').catch(StorageError.raise);
    return result;
  } catch (error) {
    // SQLite has already rolled back if the disk was full.
    if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('ROLLBACK');
    throw error;
  }
}

async function migrate(sqlite, migrations) {
  const [{ user_version: version }] = await sqlite.getAllAsync('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error('Your work was saved by a newer version of Toeboard. Update the app.');
  }
  for (let step = version; step < migrations.length; step += 1) {
    await inTransaction(sqlite, () =>
      sqlite.execAsync(`${migrations[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
}

/**
 * Brings an open SQLite file up to date and puts one queue in front of it, since a statement that
 * ran during another's transaction would be rolled back with it.
 * @param {import('expo-sqlite').SQLiteDatabase} sqlite
 */
export async function openDatabase(sqlite, migrations = MIGRATIONS) {
  // Random ids scatter a pull over the indexes, which SQLite's own 2 MB cannot hold.
  await sqlite.execAsync(`PRAGMA cache_size = -${CACHE_KILOBYTES}`);
  await migrate(sqlite, migrations);
  const queue = new Mutex();

  async function inTurn(work) {
    await queue.acquire();
    try {
      return await work();
    } finally {
      queue.release();
    }
  }

  return {
    /** @param {(change: { topics: Set<string>, rows: object[] }) => void} [onChange] */
    forUser: (userId, onChange) => ({
      read: (work) => inTurn(() => work(sqlFor(sqlite, userId))),
      write: (work) =>
        inTurn(async () => {
          const change = { topics: new Set(), rows: [] };
          const result = await inTransaction(sqlite, () => work(sqlFor(sqlite, userId, change)));
          if (change.topics.size > 0) onChange?.(change);
          return result;
        }),
    }),

    /** Lets what is queued finish, and keeps its turn so that nothing runs afterwards. */
    async close() {
      await queue.acquire();
      await sqlite.closeAsync();
    },
  };
}
