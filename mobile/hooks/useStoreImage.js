import { readAsJpeg } from '../services/jpeg';
import { usePhotos } from './usePhotos.js';

const UNREADABLE = "That image couldn't be read. Use a JPEG or PNG photo.";

/**
 * Keeps an image from the camera or the gallery on the device, resized once and then hashed.
 * @returns {(uri: string) => Promise<string>} Gives its SHA-256, or rejects with a plain message.
 */
export function useStoreImage() {
  const { store } = usePhotos();
  return async (uri) => {
    const bytes = await readAsJpeg(uri).catch((cause) => {
      throw new Error(UNREADABLE, { cause });
    });
    return store(bytes);
  };
}
