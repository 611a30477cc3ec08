import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, keptSizeOf } from '../utils/photoSize.js';

// A decoded photo holds tens of megabytes, too much to leave to the garbage collector.
async function using(nativeObject, work) {
  try {
    return await work(nativeObject);
  } finally {
    nativeObject.release();
  }
}

const saveResized = (uri, { longestSide, ...saving }) =>
  using(ImageManipulator.manipulate(uri), async (context) => {
    const size = await using(await context.renderAsync(), (image) =>
      keptSizeOf(image, longestSide),
    );
    return using(await context.resize(size).renderAsync(), (image) =>
      image.saveAsync({ compress: JPEG_QUALITY, ...saving }),
    );
  });

/**
 * Reads an image of any kind that the device can decode, whatever its name says.
 * @returns {Promise<Uint8Array>} An upright JPEG, at the size that photos are kept at.
 */
export async function readAsJpeg(uri) {
  const saved = await saveResized(uri, { format: SaveFormat.JPEG });
  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** @param {{ longestSide: number, format: 'jpeg' | 'png' }} copy */
export async function readAsDataUri(uri, copy) {
  const saved = await saveResized(uri, { ...copy, base64: true });
  new File(saved.uri).delete();
  return `data:image/${copy.format};base64,${saved.base64}`;
}
