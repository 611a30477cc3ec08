import { mediaKeyFor } from '@toeboard/core/media.js';
import { planAt } from '@toeboard/core/plans/plan.js';
import { pick } from 'es-toolkit';
import { findCompany, updateCompany } from '../data/companies.js';

/** A company as the API gives it, with the plan that it is on at `now`. */
export const presentCompany = (company, now) => ({
  ...pick(company, [
    'id',
    'name',
    'timeZone',
    'logoSha256',
    'coverLetterTemplate',
    'trialEndsAt',
    'createdAt',
  ]),
  logoUrl: company.logoSha256 && `/api/media/${mediaKeyFor(company.id, company.logoSha256)}`,
  plan: planAt(company, now),
});

export const readCompany = async ({ db, clock }, user) =>
  presentCompany(await findCompany(db, user.companyId), clock.now());

export const changeCompany = async ({ db, clock }, user, changes) =>
  presentCompany(await updateCompany(db, user.companyId, changes), clock.now());
