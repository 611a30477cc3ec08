import { connectDatabase } from '../data/database.js';
import { systemClock } from './clock.js';
import { createJobQueue } from './jobQueue.js';
import { createLog } from './log.js';
import { createMailer } from './mailer.js';
import { createMediaStore } from './mediaStore.js';
import { createPrinter } from './printer.js';
import { createWebhooks } from './webhooks.js';

/** Everything that the logic is handed. Nothing connects until it is first used. */
export function createServices(config, { log = createLog(config.logLevel), ...given } = {}) {
  return {
    config,
    log,
    clock: systemClock,
    db: connectDatabase(config.databaseUrl, { log, poolSize: config.databasePoolSize }),
    jobs: createJobQueue(config.databaseUrl, log),
    mailer: createMailer(config),
    media: createMediaStore(config.mediaDir),
    printer: createPrinter({ executablePath: config.chromiumPath, log }),
    webhooks: createWebhooks(),
    ...given,
  };
}

/** Lets running jobs finish, then lets go of what they use. */
export async function closeServices({ jobs, printer, db }) {
  await jobs.stop();
  await printer.close();
  await db.destroy();
}
