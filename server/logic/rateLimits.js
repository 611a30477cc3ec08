import { Problem } from '@toeboard/core/problems.js';
import { counted } from '@toeboard/core/words.js';
import { mapValues, memoize } from 'es-toolkit';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

const LIMITS = {
  // By network address.
  signUp: { tries: 30, minutes: 60 },
  // By email address.
  password: { tries: 10, minutes: 15 },
  codeRequest: { tries: 5, minutes: 60 },
  acceptInvitation: { tries: 10, minutes: 15 },
  // By company.
  scheduledReport: { tries: 20, minutes: 60 },
  invite: { tries: 200, minutes: 60 },
  fixLink: { tries: 200, minutes: 60 },
  integrationTest: { tries: 60, minutes: 60 },
  // By fix link.
  fixReply: { tries: 200, minutes: 60 },
};

// The counts are in PostgreSQL, so every server process sees the same ones.
const limitersOn = memoize(
  (db) =>
    mapValues(
      LIMITS,
      ({ tries, minutes }, name) =>
        new RateLimiterPostgres({
          storeClient: db,
          storeType: 'knex',
          tableName: 'rate_limits',
          tableCreated: true,
          keyPrefix: name,
          points: tries,
          duration: minutes * 60,
        }),
    ),
  { cache: new WeakMap() },
);

/**
 * Counts a try before it is made, so that tries made at the same moment cannot pass the limit.
 * @param {keyof typeof LIMITS} name
 * @throws {Problem} `rate_limited`, with `retryAfter` in seconds.
 */
export async function spendTry({ db }, name, key) {
  const { consumedPoints, msBeforeNext } = await limitersOn(db)[name].penalty(key);
  if (consumedPoints <= LIMITS[name].tries) return;

  const retryAfter = Math.ceil(msBeforeNext / 1000);
  const wait = counted(Math.ceil(retryAfter / 60), 'minute');
  throw new Problem('rate_limited', {
    message: `Too many tries. Try again in ${wait}.`,
    retryAfter,
  });
}

export const forgetTries = ({ db }, name, key) => limitersOn(db)[name].delete(key);
