import path from 'node:path';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { findChromium } from './services/findChromium.js';

/** Something that whoever starts the server must put right. Its message is all they need. */
export class SetupError extends Error {}

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const BAD_SECRET = 'must be 32 or more random characters, as from `openssl rand -hex 32`';
const BAD_SENDER = 'must be a sender such as "Toeboard <reports@example.com>"';

const SETTINGS = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@localhost:5432/toeboard'),
  AUTH_SECRET: z.string(BAD_SECRET).min(32, BAD_SECRET),
  PUBLIC_URL: address(/^https?$/, 'https://toeboard.example.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(BAD_SENDER).regex(/^.*\S@\S+$/, BAD_SENDER),
  MEDIA_DIR: z.string('must name the folder for photos and reports'),
  SUPPORT_EMAIL: z.email('must be an email address'),
  SUPPORT_PHONE: z.string('must be a phone number').regex(/\d/, 'must be a phone number'),
  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65_535).default(3000),
  CHROMIUM_PATH: z
    .string()
    .default('')
    .transform(findChromium)
    .pipe(z.string('must name the Chromium or Chrome program that prints reports. None was found')),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(10),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

function readSettings(schema, environment) {
  const given = pickBy({ ...environment }, (value) => value !== '');
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path: [name], message }) =>
    given[name] === undefined ? `${name} is not set. It ${message}.` : `${name} ${message}.`,
  );
  throw new SetupError(lines.join('\n'));
}

/** For commands that need no other setting. */
export const readDatabaseUrl = (environment) =>
  readSettings(SETTINGS.pick({ DATABASE_URL: true }), environment).DATABASE_URL;

/** @throws {SetupError} Names every setting that is missing or bad, and never shows a value. */
export function readConfig(environment) {
  const settings = readSettings(SETTINGS, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    authSecret: settings.AUTH_SECRET,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDir: path.resolve(settings.MEDIA_DIR),
    support: { email: settings.SUPPORT_EMAIL, phone: settings.SUPPORT_PHONE },
    host: settings.HOST,
    port: settings.PORT,
    chromiumPath: settings.CHROMIUM_PATH,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}
