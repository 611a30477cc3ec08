import { BOUNDS } from '@toeboard/core/bounds.js';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import sharp from 'sharp';

const SMALL_PIXELS = 800;
// A quarter smaller than with the defaults, which lets 100 photos fit in one mail.
const SMALL_JPEG = { quality: 72, trellisQuantisation: true, quantisationTable: 3 };
const FORMATS = ['jpeg', 'png', 'webp'];
const HEIC_HEADER = /^ftyp(?:hei[cxms]|hev[cx]|m[is]f1)$/;

// No image is read twice, so the cache would only hold on to memory.
sharp.cache(false);

function refuseAsUnreadable() {
  throw invalidField('file', 'That file is damaged, or is not a JPEG, PNG or WebP image.');
}

/**
 * Checks an upload by its bytes, whatever it was called, and makes its copy for reports and lists.
 * That copy is an upright sRGB JPEG, which Chromium and Word embed as it is.
 * @returns {Promise<{ contentType: string, width: number, height: number, smallCopy: Buffer }>}
 * @throws {Problem} `invalid` or `too_large`
 */
export async function readImage(bytes) {
  if (HEIC_HEADER.test(bytes.toString('latin1', 4, 12))) {
    throw invalidField('file', 'HEIC images are not supported. Save it as a JPEG and try again.');
  }
  if (bytes.length === 0) refuseAsUnreadable();

  // Some cameras write JPEGs that draw a warning and are fine.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, autoOrient: size } = await image.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  if (size.width * size.height > BOUNDS.imagePixels) {
    const message = `An image can have at most ${BOUNDS.imagePixels / 1e6} megapixels.`;
    throw new Problem('too_large', { message });
  }

  const smallCopy = await image
    .resize(SMALL_PIXELS, SMALL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(SMALL_JPEG)
    .toBuffer()
    .catch(refuseAsUnreadable);
  return { contentType: `image/${format}`, ...size, smallCopy };
}
