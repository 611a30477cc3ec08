import { mediaKeyFor } from '@toeboard/core/media.js';
import { planAt } from '@toeboard/core/plans/plan.js';
import { invalidField } from '@toeboard/core/problems.js';
import { brandingRefusal } from '@toeboard/core/reports/branding.js';
import { pick } from 'es-toolkit';
import { findCompany, updateCompany } from '../data/companies.js';
import { findMedia } from '../data/media.js';

/** A company as the API gives it, with the plan that it is on at `now`. */
const presentCompany = (company, now) => ({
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

/** Branding outlasts the plan that allowed it: reports only leave it out while the company is free. */
export async function changeBranding(services, user, branding) {
  const { id, plan } = await readCompany(services, user);
  if (plan === 'free') throw brandingRefusal();
  if (branding.logoSha256 && !(await findMedia(services.db, id, branding.logoSha256))?.width) {
    throw invalidField('logoSha256', 'Upload the logo as an image first');
  }
  return changeCompany(services, user, branding);
}
