import { retry, withTimeout } from 'es-toolkit';

const GIVE_UP_MS = 10_000;
const PICTURE = { quality: 0.95, imageType: 'jpg' };

// A browser calls its camera ready a moment before the first frame arrives.
const UNTIL_FIRST_FRAME = {
  retries: 50,
  delay: 100,
  shouldRetry: (error) => error.code === 'ERR_CAMERA_NOT_READY',
};

/**
 * Takes a picture with a CameraView. Some cameras never answer, so this gives up in time.
 * @returns {Promise<string>} Its temporary address.
 */
export async function capture(camera) {
  const take = () => retry(() => camera.takePictureAsync(PICTURE), UNTIL_FIRST_FRAME);
  const { uri } = await withTimeout(take, GIVE_UP_MS);
  return uri;
}
