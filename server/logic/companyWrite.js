import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { advanceChangeClock } from '../data/changeClock.js';
import { runInTransaction } from '../data/transaction.js';

/**
 * @typedef {object} CompanyWrite
 * @property {import('knex').Knex.Transaction} trx
 * @property {object} company Its row, which nobody else can change until commit.
 * @property {string} stamp Later than that of every write committed before. Changed rows carry it.
 * @property {Date} now
 */

const queuesOf = memoize(() => new Map(), { cache: new WeakMap() });

// A company's writes wait here, without a connection, so that a busy one cannot fill the pool.
async function inTurn(db, companyId, work) {
  const queues = queuesOf(db);
  const queue = queues.get(companyId) ?? { run: pLimit(1), length: 0 };
  queues.set(companyId, queue);
  queue.length += 1;
  try {
    return await queue.run(work);
  } finally {
    queue.length -= 1;
    if (queue.length === 0) queues.delete(companyId);
  }
}

/**
 * Runs `work` as the company's only write, across all servers. Stamps therefore commit in order,
 * so a pull misses nothing, and counts are exact. Keep slow work outside, and never nest it.
 * @template T
 * @param {(write: CompanyWrite) => Promise<T>} work
 * @returns {Promise<T>}
 */
export const inCompanyWrite = ({ db, clock }, companyId, work) =>
  inTurn(db, companyId, () =>
    runInTransaction(db, async (trx) => {
      const now = clock.now();
      const company = await advanceChangeClock(trx, companyId, now);
      return work({ trx, company, stamp: company.changeClock, now });
    }),
  );
