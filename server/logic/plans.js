import { tz } from '@date-fns/tz';
import { formatMoment } from '@toeboard/core/dates.js';
import { planAt } from '@toeboard/core/plans/plan.js';
import { Problem } from '@toeboard/core/problems.js';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { findCompany, updateCompany } from '../data/companies.js';
import { findUsage } from '../data/usage.js';

const TRIAL_HOURS = 14 * 24;

export async function readPlan({ db, clock }, user) {
  const now = clock.now();
  const month = formatMoment(now, 'yyyy-MM', 'UTC');
  const company = await findCompany(db, user.companyId);
  return {
    plan: planAt(company, now),
    trialEndsAt: company.trialEndsAt,
    month,
    resetsAt: new Date(addMonths(startOfMonth(now, { in: tz('UTC') }), 1)).toISOString(),
    usage: await findUsage(db, company.id, month),
  };
}

export async function startTrial(services, user) {
  const { db, clock } = services;
  const company = await findCompany(db, user.companyId);
  if (planAt(company, clock.now()) === 'free') {
    if (company.trialEndsAt) {
      throw new Problem('forbidden', { message: 'Your company has already had its trial.' });
    }
    const trialEndsAt = addHours(clock.now(), TRIAL_HOURS);
    await updateCompany(db, company.id, { plan: 'trial', trialEndsAt });
  }
  return readPlan(services, user);
}
