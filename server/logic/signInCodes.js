import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { deleteCode, saveCode, takeCodeTry } from '../data/signInCodes.js';
import { findUserByEmail } from '../data/users.js';
import { codeMail } from '../mail/accounts.js';
import { deliverMail } from './mail.js';
import { spendTry } from './rateLimits.js';
import { hashCode } from './secrets.js';

const DIGITS = 6;
const MINUTES = 15;
const TRIES = 5;

/** Answers alike whether or not the address has an account: only the job looks. */
export async function requestCode(services, { email, purpose }) {
  await spendTry(services, 'codeRequest', email);
  await services.jobs.queue(services.db, 'mail-code', { email, purpose });
}

/** The code is made as it is mailed, so that it never waits in the queue unhashed. */
export async function mailCode(services, { email, purpose }) {
  const { config, db, clock } = services;
  const user = await findUserByEmail(db, email);
  if (!user?.active) return;

  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  await saveCode(db, {
    userId: user.id,
    purpose,
    codeHash: hashCode(config, code),
    triesLeft: TRIES,
    expiresAt: addMinutes(clock.now(), MINUTES),
  });
  await deliverMail(services, { to: email, ...codeMail({ purpose, code, minutes: MINUTES }) });
}

/** Gives the code's user if it is right. It cannot be used again. */
export async function redeemCode({ config, db, clock }, purpose, { email, code }) {
  const user = await findUserByEmail(db, email);
  if (!user) return undefined;

  const attempt = { userId: user.id, purpose, codeHash: hashCode(config, code) };
  const isRight = (await takeCodeTry(db, attempt, clock.now())) && (await deleteCode(db, attempt));
  return isRight ? user : undefined;
}
