import { getPeriodStart, previousPeriod } from '@toeboard/core/analytics/periods.js';
import { CADENCES, nextRunDate, runMomentOn } from '@toeboard/core/analytics/schedules.js';
import { addCalendarDays, dateIn } from '@toeboard/core/dates.js';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import { NO_RECIPIENTS } from '@toeboard/core/submissions/schemas.js';
import { omit, pick } from 'es-toolkit';
import {
  deleteSchedule,
  findSchedule,
  insertSchedule,
  listSchedules,
  listSchedulesUpTo,
  updateSchedule,
} from '../data/schedules.js';
import { calendarFor } from './actions.js';
import { spendTry } from './rateLimits.js';

const presentSchedule = ({ failureReasons, ...schedule }, timeZone) => ({
  ...omit(schedule, ['nextRunDate']),
  nextRunAt: runMomentOn(schedule.nextRunDate, timeZone),
  failures: schedule.recipients
    .filter((email) => failureReasons[email])
    .map((email) => ({ email, reason: failureReasons[email] })),
});

function found(schedule) {
  if (!schedule) throw new Problem('not_found');
  return schedule;
}

export async function readSchedules(services, user) {
  const { timeZone } = await calendarFor(services, user);
  const schedules = await listSchedules(services.db, user.companyId);
  return schedules.map((schedule) => presentSchedule(schedule, timeZone));
}

export async function createSchedule(services, user, fields) {
  const { timeZone } = await calendarFor(services, user);
  const schedule = await insertSchedule(services.db, {
    ...fields,
    companyId: user.companyId,
    nextRunDate: nextRunDate(fields.cadence, services.clock.now(), timeZone),
  });
  return presentSchedule(schedule, timeZone);
}

export async function changeSchedule(services, user, id, fields) {
  const { db, clock } = services;
  const { timeZone } = await calendarFor(services, user);
  const stored = found(await findSchedule(db, { id, companyId: user.companyId }));
  const timing = fields.cadence !== stored.cadence && {
    nextRunDate: nextRunDate(fields.cadence, clock.now(), timeZone),
  };
  return presentSchedule(
    found(await updateSchedule(db, { id }, { ...fields, ...timing })),
    timeZone,
  );
}

export async function removeSchedule({ db }, { companyId }, id) {
  found(await deleteSchedule(db, { id, companyId }));
}

/** One mail a recipient, of the last whole week or month before `date`. */
function queueMails({ jobs }, db, { id, cadence, recipients }, date) {
  const period = previousPeriod(date, CADENCES[cadence].unit);
  const mails = recipients.map((email) => ({ scheduleId: id, email, period }));
  return jobs.queue(db, 'mail-scheduled-report', mails);
}

export async function sendScheduleNow(services, user, id) {
  const schedule = found(await findSchedule(services.db, { id, companyId: user.companyId }));
  // Its last recipient may have been deactivated.
  if (schedule.recipients.length === 0) throw invalidField('recipients', NO_RECIPIENTS);
  await spendTry(services, 'scheduledReport', user.companyId);
  const { today } = await calendarFor(services, user);
  await queueMails(services, services.db, schedule, today);
}

/** Only the server that moves the date on queues the mail. Of several missed runs, the last goes. */
const run = (services, schedule, now) =>
  services.db.transaction(async (trx) => {
    const next = nextRunDate(schedule.cadence, now, schedule.timeZone);
    const unchanged = pick(schedule, ['id', 'cadence', 'nextRunDate']);
    const claimed = await updateSchedule(trx, unchanged, { nextRunDate: next });
    const lastDue = getPeriodStart(next, CADENCES[schedule.cadence].unit, -1);
    if (claimed) await queueMails(services, trx, claimed, lastDue);
  });

export async function runDueSchedules(services) {
  const now = services.clock.now();
  const latestDateOnEarth = addCalendarDays(dateIn(now, 'UTC'), 1);
  for (const schedule of await listSchedulesUpTo(services.db, latestDateOnEarth)) {
    const isDue = runMomentOn(schedule.nextRunDate, schedule.timeZone) <= now.toISOString();
    if (isDue) await run(services, schedule, now);
  }
}
