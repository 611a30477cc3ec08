import { range } from 'es-toolkit';
import { HAZARDS } from './hazards.js';
import { SITES } from './sites.js';

/**
 * @typedef {object} Visit
 * @property {object} site
 * @property {number} daysAgo
 * @property {'draft' | 'in_progress' | 'completed' | 'submitted'} status
 * @property {Record<string, string>} fates By scene, what became of each hazard that was found.
 * @property {{ format: string, template: string }} [send] How its report goes out.
 */

const FIRST_DAY = 180;
const DAYS_BETWEEN = 6;

// Set out one by one, so that Home and the Actions tab show every state.
const RECENT = [
  [9, 'school', 'submitted', { scaffold: 'sentBack', debris: 'started', rebar: 'verified' }],
  [6, 'warehouse', 'submitted', { exit: 'closed' }],
  [4, 'harbor', 'submitted', { edge: 'reported', power: 'open', roofAccess: 'open' }],
  [2, 'mill', 'submitted', { rebar: 'reported', cylinders: 'open', debris: 'open' }],
  [1, 'clinic', 'completed', { scaffold: 'open', cylinders: 'correctedOnSite' }],
  [0, 'school', 'draft', {}],
  [0, 'harbor', 'in_progress', { edge: 'open', debris: 'correctedOnSite' }],
].map(([daysAgo, name, status, fates]) => ({ daysAgo, site: SITES[name], status, fates }));

/** @returns {Visit[]} Six months of them, oldest first. Less is found as time goes on. */
export function planVisits(random) {
  const sites = Object.values(SITES);
  const past = range(FIRST_DAY, 14, -DAYS_BETWEEN).map((daysAgo, index) => {
    const site = sites[index % sites.length];
    const risk = site.risk * (0.5 + (0.8 * daysAgo) / FIRST_DAY);
    const fates = HAZARDS.filter(({ likelihood }) => random.chance(likelihood * risk)).map(
      ({ scene, action }) => [
        scene,
        action.responsibleEmail && daysAgo < 30 ? 'verified' : 'closed',
      ],
    );
    return { daysAgo, site, status: 'submitted', fates: Object.fromEntries(fates) };
  });
  return [...past, ...RECENT];
}
