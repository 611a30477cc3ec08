import { PALETTE } from '@toeboard/core/brand/palette.js';
import { JPEG_QUALITY, keptSizeOf } from '../utils/photoSize.js';

// In a browser expo-image-manipulator resamples in JavaScript, which freezes the page. A canvas
// does the same work natively.
async function resize(uri) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = keptSizeOf(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = PALETTE.card;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const readAsJpeg = (uri) => resize(uri).finally(() => URL.revokeObjectURL(uri));
