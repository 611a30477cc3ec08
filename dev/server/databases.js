import { SetupError } from '@toeboard/server/config.js';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/toeboard_dev';

/** The address of another database on the server that DATABASE_URL names. */
export const databaseUrlFor = (name) =>
  Object.assign(new URL(DATABASE_URL), { pathname: name }).href;

const nameIn = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** Runs one statement on the PostgreSQL server itself, outside our databases. */
export async function administer(sql, values) {
  const client = new pg.Client({
    connectionString: databaseUrlFor('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error) => {
    throw new SetupError(
      `Could not connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}).\n` +
        'Start it, or set DATABASE_URL to a server on which you may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/toeboard_dev',
    );
  });
  return client.query(sql, values).finally(() => client.end());
}

export async function ensureDatabase(url) {
  const name = nameIn(url);
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount > 0) return;
  await administer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export const dropDatabase = (url) =>
  administer(`drop database if exists ${pg.escapeIdentifier(nameIn(url))} with (force)`);
