/** The `remoteKey` of a company's file. It follows from the bytes, so they are stored only once. */
export const mediaKeyFor = (companyId, sha256) => `${companyId}_${sha256}`;
