import { useEffect, useImperativeHandle } from 'react';

// The phone's camera and image library are native. These follow their documented calls, on files
// that hold a description of an image in place of its pixels.
export const imageFiles = new Map();

/** Puts an image in the phone's cache, and gives its address. */
export function anImageFile(name, image) {
  const uri = `file:///cache/${imageFiles.size}/${name}`;
  imageFiles.set(uri, { format: 'jpeg', width: 4032, height: 3024, shows: uri, ...image });
  return uri;
}

export const imageIn = (bytes) => JSON.parse(Buffer.from(bytes).toString());

function manipulate(uri) {
  let image = imageFiles.get(uri);
  const context = {
    release() {},
    resize(size) {
      image = { ...image, ...size };
      return context;
    },
    async renderAsync() {
      if (image.format === 'unknown') throw new Error('Could not load the image');
      const saveAsync = async ({ format }) => ({ uri: anImageFile('saved', { ...image, format }) });
      return { width: image.width, height: image.height, saveAsync, release() {} };
    },
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

export class File {
  constructor(uri) {
    this.bytes = async () => new Uint8Array(Buffer.from(JSON.stringify(imageFiles.get(uri))));
    this.delete = () => imageFiles.delete(uri);
  }
}

export const takePictureAsync = jest.fn(async () => ({ uri: anImageFile('shot.jpg') }));
export const cameraPermission = jest.fn(async () => ({ granted: true }));

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}
