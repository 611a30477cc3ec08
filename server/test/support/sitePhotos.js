import sharp from 'sharp';

const GRAIN_WIDTH = 400;

// Sky above and ground below, so that a reader or a test can tell which way is up.
function scene(seed, width, height) {
  const tower = (index) => {
    const top = 15 + ((seed * 13 + index * 29) % 35);
    return `<rect x="${index * 21 + (seed % 9)}" y="${top}" width="14" height="${66 - top}" fill="hsl(${(seed * 47 + index * 31) % 360} 18% 58%)"/>`;
  };
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
    <rect width="100" height="66" fill="#8fc1ee"/>${[0, 1, 2, 3, 4].map(tower).join('')}
    <rect y="66" width="100" height="34" fill="#8a7358"/>
    <path d="M0 52H38M0 63H38M8 52V80M36 52V80M74 52H100M76 52V80" stroke="#e8a317" stroke-width="1.6"/>
  </svg>`;
}

/**
 * A JPEG with enough grain to compress as a camera's photo does. No two are the same bytes.
 * @param {{ seed?: number, width?: number, height?: number, orientation?: 1 | 3 | 6 | 8 }} options
 *   The size is that of the upright picture; an EXIF `orientation` stores it turned.
 */
export async function aSitePhoto({ seed = 1, width = 2048, height = 1536, orientation = 1 } = {}) {
  const noise = { type: 'gaussian', mean: 128, sigma: 16 };
  const grainSize = { width: GRAIN_WIDTH, height: Math.round((GRAIN_WIDTH * height) / width) };
  const raw = { width, height, channels: 3 };
  const grain = await sharp({ create: { ...grainSize, channels: 3, noise } })
    .resize(width, height)
    .raw()
    .toBuffer();
  const upright = await sharp(Buffer.from(scene(seed, width, height)))
    .composite([{ input: grain, raw, blend: 'overlay' }])
    .removeAlpha()
    .raw()
    .toBuffer();
  return sharp(upright, { raw })
    .rotate({ 1: 0, 3: 180, 6: 270, 8: 90 }[orientation])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
