import { returningOne } from './rows.js';

export const listSchedules = (db, companyId) =>
  db('scheduledReports').where({ companyId }).orderByRaw('lower(name), id');

/** Those of every company that run on or before `date`, each with its company's time zone. */
export const listSchedulesUpTo = (db, date) =>
  db('scheduledReports')
    .join('companies', 'companies.id', 'companyId')
    .where('nextRunDate', '<=', date)
    .select('scheduledReports.*', 'timeZone');

export const findSchedule = (db, match) => db('scheduledReports').where(match).first();

export const insertSchedule = (db, schedule) =>
  returningOne(db('scheduledReports').insert(schedule));

export const updateSchedule = (db, match, changes) =>
  returningOne(db('scheduledReports').where(match).update(changes));

export const deleteSchedule = (db, match) => db('scheduledReports').where(match).delete();

export const removeRecipient = (db, { companyId, email }) =>
  db('scheduledReports')
    .where({ companyId })
    .update({ recipients: db.raw('array_remove(recipients, ?)', [email]) });

/** @param {string | null} reason Why the mail to `email` failed. Null removes the entry. */
export const setFailureReason = (db, { scheduleId, email }, reason) =>
  db('scheduledReports')
    .where({ id: scheduleId })
    .update({
      failureReasons: db.raw('jsonb_strip_nulls(failure_reasons || ?::jsonb)', [
        JSON.stringify({ [email]: reason }),
      ]),
    });
