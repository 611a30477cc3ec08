import PgBoss from 'pg-boss';
import { connectionTo } from '../data/database.js';
import { startWorker } from './jobWorker.js';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {(services: object, data: any, attempt: { id: string, isLastTry: boolean }) => Promise<unknown>} handle
 *   Throws to be tried again. After a crash it may run twice.
 * @property {number} [concurrency] How many one process runs at once.
 * @property {number} [retryLimit] The wait doubles from a second, so 16 retries span about a day.
 * @property {number} [expireInSeconds] When a job whose process has died is handed out again.
 * @property {string} [cron] Also queue it on this timetable, once among all processes.
 */

const queueOptions = ({ retryLimit = 16, expireInSeconds = 90 }) => ({
  retryLimit,
  expireInSeconds,
  retryDelay: 1,
  retryBackoff: true,
});

export function createJobQueue(databaseUrl, log) {
  const connect = (options) =>
    new PgBoss({ ...connectionTo(databaseUrl), max: 2, ...options }).on('error', (err) =>
      log.error({ err }, 'The job queue failed'),
    );
  const boss = connect({ migrate: false, maintenanceIntervalSeconds: 10 });
  const workers = new Map();

  /** Brings the queue's own tables up to date. */
  async function install(jobs) {
    const installer = connect({ supervise: false, schedule: false });
    await installer.start();
    try {
      for (const job of jobs) {
        await installer.createQueue(job.name);
        await installer.updateQueue(job.name, queueOptions(job));
      }
    } finally {
      await installer.stop();
    }
  }

  /** Queues a job, or one for each entry of an array. In a transaction, only if that commits. */
  async function queue(dbOrTrx, name, data) {
    const jobs = [data].flat().map((entry) => ({ name, data: entry }));
    const connection = await dbOrTrx.client.acquireConnection();
    try {
      await boss.insert(jobs, {
        db: { executeSql: (sql, values) => connection.query(sql, values) },
      });
    } finally {
      await dbOrTrx.client.releaseConnection(connection);
    }
    const wake = () => workers.get(name)?.wake();
    Promise.resolve(dbOrTrx.executionPromise).then(wake, wake);
  }

  /** @param {Job[]} jobs */
  async function work(jobs, services) {
    await boss.start();
    for (const job of jobs) {
      workers.set(job.name, startWorker(boss, job, services));
      if (job.cron) await boss.schedule(job.name, job.cron);
    }
  }

  /** Takes no more jobs, and waits for those that are running. */
  async function stop() {
    await Promise.all([...workers.values()].map((worker) => worker.stop()));
    await boss.stop();
  }

  return { install, queue, work, stop };
}
