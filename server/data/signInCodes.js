import { returningOne } from './rows.js';

/** Takes the place of the user's earlier code for that purpose. */
export const saveCode = (db, code) =>
  db('signInCodes').insert(code).onConflict(['userId', 'purpose']).merge();

/** Gives the code if it was still good, and takes one of its tries. */
export const takeCodeTry = (db, { userId, purpose }, now) =>
  returningOne(
    db('signInCodes')
      .where({ userId, purpose })
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', now)
      .decrement('triesLeft'),
  );

export const deleteCode = (db, { userId, purpose, codeHash }) =>
  returningOne(db('signInCodes').where({ userId, purpose, codeHash }).delete());

export const deleteCodesOf = (db, userId) => db('signInCodes').where({ userId }).delete();
