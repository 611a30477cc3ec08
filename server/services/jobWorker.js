import { retry } from 'es-toolkit';
import pLimit from 'p-limit';

const POLL_MS = 1000;

// Otherwise one dropped connection has a finished job handed out again, and its mail sent twice.
const record = (outcome) => retry(outcome, { retries: 5, delay: 500 });

/**
 * Works one queue until it is empty. pg-boss's own `work` rests after every job, and leaves a
 * rejection unhandled if the database goes away as a job ends.
 * @param {import('./jobQueue.js').Job} job
 */
export function startWorker(boss, { name, handle, concurrency = 1 }, services) {
  const limit = pLimit(concurrency);
  const turns = new Set();
  const poll = setInterval(wake, POLL_MS);
  let isStopped = false;

  async function run({ id, data, retryCount, retryLimit }) {
    const isLastTry = retryCount >= retryLimit;
    try {
      await handle(services, data, { id, isLastTry });
    } catch (err) {
      services.log[isLastTry ? 'error' : 'warn']({ err, job: name, id, isLastTry }, 'A job failed');
      return record(() => boss.fail(name, id, { message: err.message }));
    }
    // Deleted rather than archived, since a mail's data may hold a private link.
    return record(() => boss.deleteJob(name, id));
  }

  async function takeNext() {
    if (isStopped) return;
    const [job] = await boss.fetch(name, { includeMetadata: true });
    if (!job) return;
    wake();
    await run(job);
  }

  function wake() {
    if (limit.pendingCount > 0) return;
    const turn = limit(takeNext)
      .catch((err) => services.log.error({ err, job: name }, "A job's outcome was not recorded"))
      .finally(() => turns.delete(turn));
    turns.add(turn);
  }

  async function stop() {
    isStopped = true;
    clearInterval(poll);
    await Promise.all(turns);
  }

  return { wake, stop };
}
