import { mediaKeyFor } from '@toeboard/core/media.js';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { StorageError } from '../database/StorageError.js';
import { forgetUnusedFiles, putFile } from '../database/files.js';

// A file is stored before the record that references it is saved.
const GRACE_MINUTES = 60;
const KEEP_COPIES_DAYS = 30;

/** Image files, known only by their SHA-256, so no path is stored and no two names collide. */
export function createPhotos({ api, db, clock, services, userId }, account) {
  const { files } = services;
  const company = () => account.state.getState().company;
  const nameOf = (sha256, small) => `${userId}_${sha256}${small ? '_small' : ''}.jpg`;

  // The row goes first, so that a crash leaves no file that nothing would ever clean up.
  async function keep(sha256, bytes, { uploadState, small }) {
    const storedAt = clock.now().toISOString();
    await db.write((sql) => putFile(sql, { sha256, uploadState, storedAt }));
    await files.write(nameOf(sha256, small), bytes).catch(StorageError.raise);
  }

  /** The name of the best file on the device, which is fetched if there is none. */
  async function locate(sha256, { small = false } = {}) {
    for (const name of new Set([nameOf(sha256, small), nameOf(sha256)])) {
      if (await files.has(name)) return name;
    }
    const path = `/media/${mediaKeyFor(company().id, sha256)}`;
    const bytes = await api.download(path, small ? { size: 'small' } : undefined);
    await keep(sha256, bytes, { uploadState: 'uploaded', small });
    return nameOf(sha256, small);
  }

  return {
    nameOf,
    uriOf: async (sha256, options) => files.uriOf(await locate(sha256, options)),

    /** Keeps a new photo. It is uploaded once a record names the hash that this returns. */
    async store(bytes) {
      const sha256 = await services.sha256(bytes);
      await keep(sha256, bytes, { uploadState: 'pending' });
      return sha256;
    },

    /** Fetches the logo ahead of time, for reports previewed offline. */
    async keepLogo() {
      if (company().logoSha256) await locate(company().logoSha256);
    },

    removeUnused: () =>
      db.write(async (sql) => {
        const unused = await forgetUnusedFiles(sql, {
          storedBefore: subMinutes(clock.now(), GRACE_MINUTES).toISOString(),
          copiesSince: subDays(clock.now(), KEEP_COPIES_DAYS).toISOString(),
          logoSha256: company().logoSha256,
        });
        const names = unused.flatMap((sha256) => [nameOf(sha256), nameOf(sha256, true)]);
        await Promise.all(names.map((name) => files.remove(name)));
      }),
  };
}
