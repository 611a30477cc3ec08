import { Problem } from '@toeboard/core/problems.js';
import { attemptAsync, pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { isOutOfReach, isRefusal } from '../api/errors.js';
import { uploadReply } from '../api/replies.js';
import { listUploads, setUploadState } from '../database/files.js';
import { oneAtATime } from './oneAtATime.js';
import { retrySends } from './sends.js';

const RETRIES = 3;
const NOT_UPLOADING = { sha256: null, fraction: 0 };
const FILE_GONE = 'This photo is no longer on the device. Remove it and take it again.';

export function createUploads({ api, db, connection, events, services }, photos) {
  const progress = createStore(() => NOT_UPLOADING);

  async function post(sha256) {
    const name = photos.nameOf(sha256);
    if (!(await services.files.has(name))) throw new Problem('not_found', { message: FILE_GONE });
    const form = new FormData();
    form.append('file', await services.files.formPartOf(name));

    const onUploadProgress = (event) => progress.setState({ fraction: event.progress ?? 0 });
    progress.setState({ sha256, fraction: 0 });
    await api
      .post('/media', form, { reply: uploadReply, onUploadProgress })
      .finally(() => progress.setState(NOT_UPLOADING));
  }

  /** A retry is spent only on a failure that had a working connection and session. */
  const isOwnFailure = async (error) =>
    isOutOfReach(error) ? connection.check() : error.code !== 'unauthorized';

  /** @returns {Promise<Error | null>} What went wrong, if the photo is to be tried again. */
  async function upload({ sha256, failures }) {
    const setState = (state) => db.write((sql) => setUploadState(sql, sha256, state));
    const [error] = await attemptAsync(() => post(sha256));
    if (!error) {
      await setState({ uploadState: 'uploaded' });
      return null;
    }
    if (!(await isOwnFailure(error))) throw error;

    if (failures < RETRIES && !isRefusal(error)) {
      await setState({ uploadState: 'pending', failures: failures + 1 });
      return error;
    }
    await setState({ uploadState: 'failed', error: pick(error, ['code', 'message']) });
    events.emit('uploadFailed', error);
    return null;
  }

  return {
    progress,

    /** Tries each waiting photo once. One that fails does not hold up the others. */
    sendWaiting: oneAtATime(async () => {
      let setback = null;
      for (const file of await db.read(listUploads)) {
        // Read again, since a photo may be removed while those before it go up.
        const [current] = await db.read((sql) => listUploads(sql, file.sha256));
        if (current?.isDue) setback = (await upload(current)) ?? setback;
      }
      if (setback) throw setback;
    }),

    async retry(sha256) {
      await db.write(async (sql) => {
        await setUploadState(sql, sha256, { uploadState: 'pending' });
        await retrySends(sql, ({ error }) => error.code === 'photos_pending');
      });
      events.emit('retried');
    },
  };
}
