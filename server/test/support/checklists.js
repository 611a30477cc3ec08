import { aChecklist } from '@toeboard/core/test/support/records.js';
import { writeChecklistFile } from '../../logic/checklistFile.js';

export const SITE_WALK = 'Construction site walk (29 CFR 1926)';

/** A checklist file with one item for each weight. */
export const checklistCsv = (weights) => Buffer.from(writeChecklistFile(aChecklist(weights).items));

/** Gives the admin's company a checklist with one item for each weight. */
export const uploadChecklist = (admin, weights, fields) =>
  admin.ok.upload('/checklists', checklistCsv(weights), { title: 'Edges', ...fields });

/** The built-in site walk, with its items. */
export async function siteWalk(user) {
  const { checklists } = await user.ok.get('/checklists');
  return user.ok.get(`/checklists/${checklists.find(({ title }) => title === SITE_WALK).id}`);
}
