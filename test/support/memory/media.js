import { createHash, randomUUID } from 'node:crypto';
import { mediaKeyFor } from '@toeboard/core/media.js';
import { Problem } from '@toeboard/core/problems.js';

/** Accepts any file. One given as bytes gets its real key; a phone's `{ uri }` a random one. */
export function createMedia(companyId) {
  const files = new Map();
  return {
    async save(file) {
      const bytes = file?.arrayBuffer && new Uint8Array(await file.arrayBuffer());
      const sha256 = createHash('sha256')
        .update(bytes ?? randomUUID())
        .digest('hex');
      const remoteKey = mediaKeyFor(companyId, sha256);
      files.set(remoteKey, bytes ?? new Uint8Array());
      return remoteKey;
    },

    has: (remoteKey) => files.has(remoteKey),

    read(remoteKey) {
      if (!files.has(remoteKey)) throw new Problem('not_found');
      return files.get(remoteKey);
    },
  };
}
