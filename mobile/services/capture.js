import { withTimeout } from 'es-toolkit';

const GIVE_UP_MS = 10_000;
const PICTURE = { quality: 0.95 };

/**
 * Takes a picture with a LiveCamera. Some cameras never answer, so this gives up in time.
 * @returns {Promise<string>} Its temporary address.
 */
export async function capture(camera) {
  const { uri } = await withTimeout(() => camera.takePictureAsync(PICTURE), GIVE_UP_MS);
  return uri;
}
