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

/**
 * Reads an image of any kind that the device can decode, whatever its name says.
 * @returns {Promise<Uint8Array>} An upright JPEG, at the size that photos are kept at.
 */
export async function readAsJpeg(uri) {
  const saved = await using(ImageManipulator.manipulate(uri), async (context) => {
    const size = await using(await context.renderAsync(), keptSizeOf);
    return using(await context.resize(size).renderAsync(), (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
  });
  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
