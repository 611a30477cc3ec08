import { once } from 'es-toolkit';
import initSqlJs from 'sql.js';

const loadSqlJs = once(() => initSqlJs());

/** The part of expo-sqlite that the app uses, on sql.js. Its rows outlast a close, as a file's do. */
export function createMemorySqlite() {
  const file = once(async () => new (await loadSqlJs()).Database());
  let failsOn = null;

  async function open() {
    const database = await file();
    let isInTransaction = false;

    function run(text, params) {
      if (failsOn?.(text, params)) throw new Error('database or disk is full');
      database.run(text, params);
    }

    return {
      async execAsync(text) {
        run(text);
        if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(text)) isInTransaction = text === 'BEGIN';
      },
      async runAsync(text, params) {
        run(text, params);
        return { changes: database.getRowsModified() };
      },
      async getAllAsync(text, params = {}) {
        const rows = [];
        database.each(text, params, (row) => rows.push(row));
        return rows;
      },
      isInTransactionAsync: async () => isInTransaction,
      closeAsync: async () => {},
    };
  }

  return {
    open,

    /** Fails the writes that `predicate(text, params)` picks, as a full disk would. Null ends it. */
    failWrites(predicate) {
      failsOn = predicate;
    },
  };
}
