import { once } from 'node:events';
import fs from 'node:fs/promises';
import { SetupError } from '../config.js';
import { hasPendingMigrations, pingDatabase } from '../data/database.js';

const blame = (advice) => (error) => {
  throw new SetupError(`${advice} (${error.message || error.code}).`);
};

export const checkDatabase = (db) =>
  pingDatabase(db).catch(blame('DATABASE_URL must name a PostgreSQL database that answers'));

export async function checkMigrated(db) {
  await checkDatabase(db);
  if (await hasPendingMigrations(db)) {
    throw new SetupError('The database is not up to date. Run `npm run migrate` first.');
  }
}

export const checkMediaDir = (folder) =>
  fs
    .mkdir(folder, { recursive: true })
    .then(() => fs.access(folder, fs.constants.W_OK))
    .catch(blame('MEDIA_DIR must name a folder that can be written to'));

export const listen = (httpServer, { host, port }) =>
  once(httpServer.listen(port, host), 'listening').catch(
    blame('HOST and PORT must name an address that is free'),
  );
