import { MARK_SVG } from '@toeboard/core/brand/mark.js';
import { marksSvg, signatureSvg } from '@toeboard/core/reports/drawings.js';
import { once } from 'es-toolkit';
import sharp from 'sharp';

/** @typedef {{ bytes: Buffer, format: string, width: number, height: number }} ReportImage */

const MARK_PIXELS = 256;
const LINES_ACROSS_PHOTO = 100;

async function render(picture) {
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  return { bytes: data, format: info.format, width: info.width, height: info.height };
}

const drawing = (svg) => sharp(Buffer.from(String(svg).trim()));

/** @returns {Promise<ReportImage>} */
export async function measureImage(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  return { bytes, format, width, height };
}

export const markImage = once(() => render(drawing(MARK_SVG).resize(MARK_PIXELS).png()));

export const signatureImage = (signer) => render(drawing(signatureSvg(signer)).png());

/** A copy of a photo with its marks drawn in, for Word, which cannot lay them over it. */
export function withMarks({ bytes, width, height }, marks) {
  const lineWidth = Math.max(width, height) / LINES_ACROSS_PHOTO;
  const input = Buffer.from(String(marksSvg(marks, { width, height, lineWidth })).trim());
  return render(sharp(bytes).composite([{ input }]));
}
