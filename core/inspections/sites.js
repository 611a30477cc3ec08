/** A name with its case and spacing taken out, for matching. */
export const looseName = (name) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

/** Two inspections are of the same site when this is equal. */
export const siteKeyOf = ({ client, siteName }) => `${looseName(siteName)} ${looseName(client)}`;
