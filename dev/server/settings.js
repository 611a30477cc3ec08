import { homedir } from 'node:os';
import path from 'node:path';
import { readDatabaseUrl } from '@toeboard/server/config.js';
import { DATABASE_URL } from './databases.js';

// Files must last as long as the database that names them, and that outlives a checkout.
const mediaDirFor = (databaseUrl) =>
  path.join(homedir(), '.toeboard', new URL(databaseUrl).pathname);

/** The server's settings under `npm run dev`. Mail can only ever go to the local inbox. */
export const devSettings = ({ url, smtpUrl }) => ({
  AUTH_SECRET: 'for development only, and no secret at all',
  MAIL_FROM: 'Toeboard <reports@example.com>',
  MEDIA_DIR: mediaDirFor(readDatabaseUrl({ DATABASE_URL })),
  SUPPORT_EMAIL: 'support@example.com',
  SUPPORT_PHONE: '+1 202 555 0100',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL,
  PUBLIC_URL: url,
  SMTP_URL: smtpUrl,
});
