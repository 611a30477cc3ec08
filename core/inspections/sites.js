import { untrimmed } from '../fields.js';

// `line()` replaces tabs in names, so a site key can never be mistaken for a site name.
const KEY_SEPARATOR = '\t';

/** A name with its case and spacing taken out, for matching. */
export const looseName = (name) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

/** Two inspections are of the same site when this is equal. */
export const getSiteKey = ({ client, siteName }) =>
  looseName(siteName) + KEY_SEPARATOR + looseName(client);

/** A site name, for any client, or a site key, which ends in the separator if it has no client. */
export const siteFilter = () => untrimmed(1000);

/** The common prefix of the keys of all sites named `site`. Null if `site` is itself a key. */
export const getSiteKeyPrefix = (site) =>
  site.includes(KEY_SEPARATOR) ? null : getSiteKey({ siteName: site, client: '' });
