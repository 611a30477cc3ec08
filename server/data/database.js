import path from 'node:path';
import { memoize } from 'es-toolkit';
import knex from 'knex';
import pg from 'pg';

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseMoment = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.TIMESTAMPTZ, (text) => parseMoment(text).toISOString());
// A calendar date has no time zone, and pg would give it this machine's.
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

// Unlike the usual case converters, these keep `sha256` whole.
export const toColumn = memoize((name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);
const toField = memoize((name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()));

function withFieldNames(row) {
  if (row?.constructor !== Object) return row;
  const fields = {};
  for (const column in row) fields[toField(column)] = row[column];
  return fields;
}

function renameColumns(result) {
  if (Array.isArray(result)) return result.map(withFieldNames);
  if (result instanceof pg.Result) result.rows = result.rows.map(withFieldNames);
  return withFieldNames(result);
}

/** How pg connects, so that neither end waits long on a machine that has vanished. */
export const connectionTo = (url) => ({
  connectionString: url,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A server that freezes or loses power during a write would hold its company's row for hours.
  idle_in_transaction_session_timeout: 30_000,
});

/** Knex, with names in camelCase here and in snake_case there. What is inside jsonb is left alone. */
export const connectDatabase = (url, { log, poolSize = 2 }) =>
  knex({
    client: 'pg',
    connection: connectionTo(url),
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: 15_000,
    migrations: { directory: path.join(import.meta.dirname, 'migrations') },
    wrapIdentifier: (name, wrap) => wrap(toColumn(name)),
    postProcessResponse: renameColumns,
    // Keeps a failed query's values out of its error, and so out of the log.
    compileSqlOnError: false,
    log: { warn: (message) => log.warn(message), error: (message) => log.error(message) },
  });

export const pingDatabase = (db) => db.raw('select 1');

export async function hasPendingMigrations(db) {
  const [, pending] = await db.migrate.list();
  return pending.length > 0;
}

// From the network, or PostgreSQL's classes for a broken connection, no resources and a shutdown.
const OUTAGE_CODE = /^(?:ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57P)/;
// pg gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|is not queryable|timeout expired/;

/** Whether the database went away, so that the same request may well work later. */
export const isOutage = (error) =>
  error.name === 'KnexTimeoutError' ||
  error.severity === 'FATAL' ||
  OUTAGE_CODE.test(error.code) ||
  OUTAGE_MESSAGE.test(error.message);

export const isDuplicate = (error) => error.code === '23505';
