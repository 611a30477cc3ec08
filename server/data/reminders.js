import { returningOne } from './rows.js';

export const listTimeZones = (db) => db('companies').distinct().pluck('time_zone');

/** The ids of a time zone's companies that have not had their reminders of `date`. */
export const listUnreminded = (db, { timeZone, createdBefore }, date) =>
  db('companies')
    .leftJoin('reminderDays', 'companyId', 'id')
    .where({ timeZone })
    .where('createdAt', '<', createdBefore)
    .where((query) => query.whereNull('lastDate').orWhere('lastDate', '<', date))
    .pluck('id');

/** Gives a row to only one caller for each company and date, among all servers. */
export const claimReminderDay = (trx, companyId, date) =>
  returningOne(
    trx('reminderDays')
      .insert({ companyId, lastDate: date })
      .onConflict('companyId')
      .merge()
      .where('reminderDays.lastDate', '<', date),
  );

export const findOptOut = (db, { companyId, email }) =>
  db('reminderOptOuts').where({ companyId, email }).first();

export const insertOptOut = (db, { companyId, email }) =>
  db('reminderOptOuts').insert({ companyId, email }).onConflict().ignore();

export const deleteOptOut = (db, { companyId, email }) =>
  db('reminderOptOuts').where({ companyId, email }).delete();
