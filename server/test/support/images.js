import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export { sha256Of } from '../../logic/secrets.js';

/** A plain picture whose bytes differ at each call. `orientation` is EXIF's. */
export const aJpeg = ({ width = 640, height = 480, color = 'steelblue', orientation = 1 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();
