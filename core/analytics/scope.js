import { SEVERITIES } from '../inspections/severity.js';
import { SCOPE_LABELS } from './filter.js';
import { describeStandard } from './standards.js';

const named = ({ id, name }) => ({ value: id, label: name });

/** A label for each of `sites`: its name, and its client too where two share a name. */
export function siteLabels(sites) {
  const counts = new Map();
  for (const { siteName } of sites) counts.set(siteName, (counts.get(siteName) ?? 0) + 1);
  return sites.map(({ siteName, client }) =>
    client && counts.get(siteName) > 1 ? `${siteName} (${client})` : siteName,
  );
}

/** The options of each filter, from `GET /analytics/choices` and the company's groups and people. */
export const scopeOptionsOf = ({ sites, checklists, standards, groups, people }) => ({
  site: siteLabels(sites).map((label, index) => ({ value: sites[index].site, label })),
  groupId: groups.map(named),
  checklistId: checklists.map(({ seriesId, title }) => ({ value: seriesId, label: title })),
  inspectorId: people.map(named),
  standard: standards.map((one) => ({ value: one.standard, label: describeStandard(one) })),
  severity: SEVERITIES.map(({ level, label }) => ({ value: level, label })),
});

/** @returns {{ name: string, label: string, value: string }[]} Each filter that is set, in words. */
export const describeScope = (scope, options) =>
  Object.entries(SCOPE_LABELS)
    .filter(([name]) => scope[name])
    .map(([name, label]) => {
      const chosen = options[name].find(({ value }) => value === scope[name]);
      const unlisted = name.endsWith('Id') ? `One ${label.toLowerCase()}` : scope[name];
      return { name, label, value: chosen?.label ?? unlisted };
    });
