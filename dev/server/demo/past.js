import { randomUUID } from 'node:crypto';
import { JOBS } from '@toeboard/server/jobs/jobs.js';
import { pushRecords } from '@toeboard/server/logic/push.js';
import { differenceInDays } from 'date-fns/differenceInDays';
import { createMovableClock } from '../movableClock.js';

const DAYS_OF_MAIL = 5;

/**
 * The server's services with a clock of their own, for acting out what happened earlier. Jobs wait
 * for `runJobs`, so that they too run in the past, and only the last days' mail reaches the inbox.
 */
export function servicesInThePast(services) {
  const clock = createMovableClock();
  const waiting = [];
  const isRecent = () => differenceInDays(services.clock.now(), clock.now()) < DAYS_OF_MAIL;
  const past = {
    ...services,
    clock,
    mailer: { send: async (mail) => isRecent() && services.mailer.send(mail) },
    jobs: {
      queue: async (_trx, name, data) => waiting.push(...[data].flat().map((one) => [name, one])),
    },
    async runJobs() {
      for (const [name, data] of waiting.splice(0)) {
        const { handle } = JOBS.find((job) => job.name === name);
        await handle(past, data, { id: randomUUID(), isLastTry: false });
      }
    },
  };
  return past;
}

/** Pushes records as the user's phone would, and stops at any that is refused. */
export async function save(past, user, records) {
  const updatedAt = past.clock.now().toISOString();
  const { results } = await pushRecords(past, user, {
    deviceId: `demo ${user.id}`,
    records: records.map((record) => ({ ...record, updatedAt })),
  });
  const refused = results.find(({ status }) => status !== 'synced');
  if (refused) throw new Error(`A demo record was not saved: ${JSON.stringify(refused)}`);
  await past.runJobs();
}
