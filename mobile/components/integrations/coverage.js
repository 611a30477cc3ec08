import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { compact } from 'es-toolkit';

const nameSite = ({ siteName, client }) => compact([siteName, client]).join(' · ');

/** What an integration can cover. Each option's `fields` say so to the server. */
export const coverageOptions = (sites, groups) => [
  ...sites.map(({ siteName, client }) => ({
    value: getSiteKey({ siteName, client }),
    label: nameSite({ siteName, client }),
    subtitle: 'Site',
    fields: { siteName, client },
  })),
  ...groups.map(({ id, name }) => ({
    value: id,
    label: name,
    subtitle: 'Group, with all of its sites',
    fields: { groupId: id },
  })),
];

export const describeCoverage = (integration, groups) =>
  integration.groupId
    ? { label: 'Group', value: groups.find(({ id }) => id === integration.groupId)?.name }
    : { label: 'Site', value: nameSite(integration) };
