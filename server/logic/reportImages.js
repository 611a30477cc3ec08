import { MARK_IMAGE } from '@toeboard/core/reports/branding.js';
import pLimit from 'p-limit';
import { markImage, measureImage } from '../reports/images.js';
import { readSmallCopy } from './media.js';

const OPEN_FILES = 16;

/**
 * @param {string[]} names SHA-256s of the company's images, or MARK_IMAGE.
 * @returns {Promise<Map<string, import('../reports/images.js').ReportImage>>} Their small copies.
 */
export async function loadImages(services, companyId, names) {
  const limit = pLimit(OPEN_FILES);
  const load = async (name) =>
    name === MARK_IMAGE
      ? markImage()
      : measureImage(await readSmallCopy(services, companyId, name));
  return new Map(await Promise.all(names.map(async (name) => [name, await limit(load, name)])));
}
