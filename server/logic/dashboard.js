import { getPeriodStart } from '@toeboard/core/analytics/periods.js';
import { momentOn } from '@toeboard/core/dates.js';
import { sumBy } from 'es-toolkit';
import { countActions } from '../data/actions.js';
import { countStartedSince } from '../data/analytics.js';
import { calendarFor } from './actions.js';
import { readScores } from './analytics.js';

/** The company's month so far, in its own time zone, and where its actions stand. */
export async function readDashboard(services, user) {
  const { db } = services;
  const { timeZone, today } = await calendarFor(services, user);
  const since = momentOn(getPeriodStart(today, 'month'), timeZone);
  const { averageScore, criticalCount } = await readScores(db, { user, timeZone, since });
  const actionsThatAre = async (filter) =>
    sumBy(await countActions(db, user, filter, today), ({ count }) => count);
  return {
    inspectionsThisMonth: await countStartedSince(db, user, since),
    averageScore,
    criticalCount,
    openActions: await actionsThatAre({ status: 'open' }),
    inProgressActions: await actionsThatAre({ status: 'in_progress' }),
    overdueActions: await actionsThatAre({ overdue: true }),
  };
}
