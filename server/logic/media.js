import { mediaKeyFor } from '@toeboard/core/media.js';
import { Problem } from '@toeboard/core/problems.js';
import { addUploader, findMedia, insertMedia } from '../data/media.js';
import { canReadFile, linkUpload } from './attachments.js';
import { readImage } from './images.js';
import { sha256Of } from './secrets.js';

const smallCopyOf = (key) => `${key}.small`;

function identify(companyId, bytes) {
  const sha256 = sha256Of(bytes);
  return { remoteKey: mediaKeyFor(companyId, sha256), sha256 };
}

/** The file is written before its row, so a row never names a file that is not there. */
async function keep({ db, media, clock }, file, bytes) {
  await media.write(mediaKeyFor(file.companyId, file.sha256), bytes);
  await insertMedia(db, { ...file, bytes: bytes.length, createdAt: clock.now() });
}

/** Keeps a file that the server made, such as a report. */
export async function storeFile(services, companyId, bytes, contentType) {
  const stored = identify(companyId, bytes);
  await keep(services, { companyId, sha256: stored.sha256, contentType }, bytes);
  return stored;
}

/** Keeps an image and its small copy. The same bytes again cost nothing. */
export async function uploadImage(services, user, bytes) {
  const { companyId } = user;
  const { remoteKey, sha256 } = identify(companyId, bytes);
  if (!(await findMedia(services.db, companyId, sha256))?.width) {
    const { smallCopy, ...image } = await readImage(bytes);
    await services.media.write(smallCopyOf(remoteKey), smallCopy);
    await keep(services, { companyId, sha256, ...image }, bytes);
  }
  await addUploader(services.db, user, sha256);
  await linkUpload(services, companyId, sha256);
  return { remoteKey, sha256 };
}

export const readFile = ({ media }, key) => media.read(key);

export const readSmallCopy = ({ media }, companyId, sha256) =>
  media.read(smallCopyOf(mediaKeyFor(companyId, sha256)));

/**
 * Where a file that the user may read is kept.
 * @returns {Promise<{ path: string, contentType: string }>}
 */
export async function requireFile({ db, media }, user, { key, size }) {
  const [companyId, sha256] = key.split('_');
  const file = companyId === user.companyId && (await findMedia(db, companyId, sha256));
  if (!file || !(await canReadFile(db, user, file))) throw new Problem('not_found');

  return size === 'small' && file.width
    ? { path: media.pathOf(smallCopyOf(key)), contentType: 'image/jpeg' }
    : { path: media.pathOf(key), contentType: file.contentType };
}
