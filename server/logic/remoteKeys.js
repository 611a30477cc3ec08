import { mediaKeyFor } from '@toeboard/core/media.js';
import { listImages } from '../data/media.js';

/** Gives each record that names a new image its `remoteKey`, if those bytes are already here. */
export async function fillRemoteKeys({ trx, company }, changes) {
  const named = changes.flatMap((change) =>
    change
      .filter(({ id, sha256 }) => sha256 && sha256 !== change.getStored(id)?.sha256)
      .map(({ type, id, sha256 }) => ({ change, type, id, sha256 })),
  );
  if (named.length === 0) return;

  const hashes = named.map(({ sha256 }) => sha256);
  const uploaded = new Set((await listImages(trx, company.id, hashes)).map(({ sha256 }) => sha256));
  for (const { change, type, id, sha256 } of named) {
    const remoteKey = uploaded.has(sha256) ? mediaKeyFor(company.id, sha256) : null;
    change.amend({ type, id, remoteKey });
  }
}
