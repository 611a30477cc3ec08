import { isInGrace } from '@toeboard/core/plans/grace.js';
import { monthOf } from '@toeboard/core/plans/months.js';
import { daysAfter, TRIAL_WARNING_DAYS, trialFor } from '@toeboard/core/plans/plan.js';
import { standingOf } from '@toeboard/core/plans/standing.js';
import { min } from 'date-fns/min';
import { claimEndingTrials, findCompany, updateCompany } from '../data/companies.js';
import { listUsage } from '../data/usage.js';
import { listUsers } from '../data/users.js';
import { trialEndingMail, upgradeRequestMail } from '../mail/plans.js';
import { listActiveAdmins } from './actionStaff.js';
import { inCompanyWrite } from './companyWrite.js';
import { queueMail } from './mail.js';

/** @returns {Promise<import('@toeboard/core/plans/standing.js').Standing>} */
export async function readPlan({ db, clock }, { companyId }) {
  const now = clock.now();
  const company = await findCompany(db, companyId);
  return standingOf(company, await listUsage(db, companyId, monthOf(now)), now);
}

/** Asking again while the trial runs changes nothing, so a lost reply does no harm. */
export async function startTrial(services, user) {
  await inCompanyWrite(services, user.companyId, async ({ trx, company, now }) => {
    const trial = trialFor(company, now);
    if (trial) await updateCompany(trx, company.id, trial);
  });
  return readPlan(services, user);
}

/** Mails support, at most once a day for a company. It changes nobody's plan. */
export async function requestUpgrade(services, user) {
  await inCompanyWrite(services, user.companyId, async ({ trx, company, now }) => {
    const { plan, upgradeRequestedAt } = company;
    const hasJustAsked = upgradeRequestedAt && now < daysAfter(upgradeRequestedAt, 1);
    if (plan === 'full' || hasJustAsked) return;

    await updateCompany(trx, company.id, { upgradeRequestedAt: now });
    await queueMail(services, trx, {
      to: services.config.support.email,
      replyTo: user.email,
      ...upgradeRequestMail({ company, user }),
    });
  });
  return readPlan(services, user);
}

function fullPlanFor({ fullSince, fullEndedAt }, now) {
  // After a short break the earlier time stays covered, since its work may still be on a device.
  const isResumed = fullEndedAt && isInGrace(fullEndedAt, now);
  return { fullSince: isResumed ? fullSince : now, fullEndedAt: null, upgradeRequestedAt: null };
}

const freePlanFor = ({ plan, trialEndsAt, fullEndedAt }, now) => ({
  trialEndsAt: trialEndsAt && min([trialEndsAt, now]),
  fullEndedAt: plan === 'full' ? now : fullEndedAt,
});

/**
 * Support's decision. No route of the product leads here.
 * @param {'full' | 'free'} plan
 * @returns {Promise<object>} The company.
 */
export const setPlan = (services, companyId, plan) =>
  inCompanyWrite(services, companyId, async ({ trx, company, now }) => {
    if (company.plan === plan) return company;
    const times = (plan === 'full' ? fullPlanFor : freePlanFor)(company, now);
    return updateCompany(trx, companyId, { plan, ...times });
  });

/** Tells the admins of each trial that is about to end, once. */
export const warnOfEndingTrials = (services) =>
  services.db.transaction(async (trx) => {
    const now = services.clock.now();
    const url = `${services.config.publicUrl}/plan`;
    for (const company of await claimEndingTrials(trx, now, daysAfter(now, TRIAL_WARNING_DAYS))) {
      const people = await listUsers(trx, company.id);
      const mails = listActiveAdmins(people).map(({ email }) => ({
        to: email,
        ...trialEndingMail({ company, url }),
      }));
      await queueMail(services, trx, mails);
    }
  });
