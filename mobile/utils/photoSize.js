export const LONGEST_SIDE = 2048;

export const JPEG_QUALITY = 0.8;

/** The largest size of the same shape that fits in `frame`. */
export function fitWithin(frame, { width, height }) {
  const scale = Math.min(frame.width / width, frame.height / height);
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The size that a photo is kept at. A small one is never enlarged. */
export function keptSizeOf({ width, height }, longestSide = LONGEST_SIDE) {
  const side = Math.min(longestSide, Math.max(width, height));
  return fitWithin({ width: side, height: side }, { width, height });
}
