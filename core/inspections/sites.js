import { untrimmed } from '../fields.js';

/** A name with its case and spacing taken out, for matching. */
export const looseName = (name) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

/** Two inspections are of the same site when this is equal. */
export const siteKeyOf = ({ client, siteName }) => `${looseName(siteName)} ${looseName(client)}`;

/** A site's name, whoever the client, or one site's key, which ends in a space if it has no client. */
export const siteFilter = () => untrimmed(1000);

/** How the keys of the sites named `site` begin. Null if that is itself the key of one site. */
export function namesakePrefixOf(site) {
  const prefix = siteKeyOf({ siteName: site, client: '' });
  return prefix === site ? null : prefix;
}
