import { invalidField, Problem } from '@toeboard/core/problems.js';
import { deleteSessionsOf } from '../data/sessions.js';
import { deleteCodesOf } from '../data/signInCodes.js';
import { findPasswordHash, findUserByEmail, updateUser } from '../data/users.js';
import { hashPassword, isPassword } from './passwords.js';
import { forgetTries, spendTry } from './rateLimits.js';
import { openSession } from './sessions.js';
import { redeemCode } from './signInCodes.js';

const WRONG_PASSWORD = 'Wrong email or password.';
const WRONG_CODE = 'That code is wrong or has expired. Check it, or ask for a new one.';
const DEACTIVATED = 'This account has been deactivated. Ask your company’s admin.';

async function checkPassword(services, email, password) {
  await spendTry(services, 'password', email);
  const isRight = await isPassword(password, await findPasswordHash(services.db, email));
  if (isRight) await forgetTries(services, 'password', email);
  return isRight;
}

function admitted(user, refusal) {
  if (!user) throw new Problem('unauthorized', refusal);
  if (!user.active) throw new Problem('unauthorized', { message: DEACTIVATED });
  return user;
}

async function userByPassword(services, { email, password }) {
  const isRight = await checkPassword(services, email, password);
  return admitted(isRight && (await findUserByEmail(services.db, email)), {
    message: WRONG_PASSWORD,
  });
}

async function userByCode(services, purpose, input) {
  const user = await redeemCode(services, purpose, input);
  return admitted(user, { message: WRONG_CODE, fields: { code: WRONG_CODE } });
}

/** Whoever knew the old password loses every way in. The session that asked, if any, stays. */
async function setPassword(services, user, password) {
  const passwordHash = await hashPassword(password);
  await services.db.transaction(async (trx) => {
    await updateUser(trx, user.id, { passwordHash });
    await deleteSessionsOf(trx, user.id, { except: user.sessionId });
    await deleteCodesOf(trx, user.id);
  });
}

export async function signIn(services, input) {
  const user = input.password
    ? await userByPassword(services, input)
    : await userByCode(services, 'signin', input);
  return openSession(services, user);
}

export async function resetPassword(services, input) {
  const user = await userByCode(services, 'reset', input);
  await setPassword(services, user, input.password);
  await forgetTries(services, 'password', user.email);
  return openSession(services, user);
}

export async function changePassword(services, user, { currentPassword, password }) {
  if (!(await checkPassword(services, user.email, currentPassword))) {
    throw invalidField('currentPassword', 'That is not your current password');
  }
  await setPassword(services, user, password);
}
