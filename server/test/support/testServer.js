import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { databaseUrlFor, dropDatabase, ensureDatabase } from '@toeboard/dev-server/databases.js';
import { Inbox } from '@toeboard/dev-server/inbox.js';
import { createMovableClock } from '@toeboard/dev-server/movableClock.js';
import { omit, once } from 'es-toolkit';
import { createApp } from '../../app.js';
import { listen } from '../../commands/checks.js';
import { readConfig } from '../../config.js';
import { JOBS } from '../../jobs/jobs.js';
import { migrate } from '../../logic/migrate.js';
import { serve } from '../../serve.js';
import { createServices } from '../../services/createServices.js';
import { createPeople } from './people.js';
import { until } from './until.js';

// A test runs a timed job when it wants it, with `runJob`.
const UNTIMED_JOBS = JOBS.map((job) => omit(job, ['cron']));

async function isQueueIdle(db) {
  const job = await db('pgboss.job')
    .whereRaw("state = 'active' or (state < 'active' and start_after <= now())")
    .first('id');
  return !job;
}

async function startInstance(sharedSettings, standIns) {
  // Unreferenced, so that a start that fails does not keep the test's process alive.
  const httpServer = createServer().unref();
  await listen(httpServer, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const settings = { PUBLIC_URL: url, ...sharedSettings };
  const services = createServices(readConfig(settings), standIns);
  await migrate(services, JOBS);
  const stop = await serve(httpServer, services, { app: createApp(services), jobs: UNTIMED_JOBS });

  return {
    url,
    settings,
    services,
    db: services.db,
    ...createPeople(services, url),
    settle: () => until(() => isQueueIdle(services.db)),
    runJob: (name, data) =>
      JOBS.find((job) => job.name === name).handle(services, data, {
        id: randomUUID(),
        isLastTry: false,
      }),
    stop: once(stop),
  };
}

/**
 * The real server on a free port, with a database, media folder, inbox and clock of its own.
 * @param {{ now?: string, settings?: Record<string, string>, standIns?: object }} [options]
 */
export async function startTestServer({ now, settings, standIns } = {}) {
  const databaseUrl = databaseUrlFor(`toeboard_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl);
  const mediaDir = await fs.mkdtemp(path.join(tmpdir(), 'toeboard-media-'));
  const inbox = await new Inbox().start();
  const clock = createMovableClock();
  if (now) clock.set(now);
  const instances = [];

  async function start(environment) {
    const instance = await startInstance(environment, { clock, ...standIns });
    instances.push(instance);
    return instance;
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.stop()));
    await inbox.stop();
    await dropDatabase(databaseUrl);
    await fs.rm(mediaDir, { recursive: true, force: true });
  }

  try {
    const first = await start({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      AUTH_SECRET: randomUUID(),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Toeboard <reports@example.com>',
      MEDIA_DIR: mediaDir,
      SUPPORT_EMAIL: 'support@example.com',
      SUPPORT_PHONE: '+1 202 555 0100',
      CHROMIUM_PATH: process.env.CHROMIUM_PATH,
      LOG_LEVEL: 'error',
      ...settings,
    });
    return { ...first, clock, inbox, startAnother: () => start(first.settings), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
