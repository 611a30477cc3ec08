import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { LONGEST_SIDE } from '../../utils/photoSize.js';

const BACK_CAMERA = {
  facingMode: 'environment',
  width: LONGEST_SIDE,
  height: (LONGEST_SIDE * 3) / 4,
};
const FILLING = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const stopStream = (stream) => stream.getTracks().forEach((track) => track.stop());

function takeFrame(video, quality) {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d').drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', quality);
}

/** Sets only what this camera has: most webcams have neither a light nor a zoom. */
async function adjust(track, { enableTorch, zoom }) {
  const { torch, zoom: range } = track.getCapabilities();
  const advanced = [
    ...(torch ? [{ torch: enableTorch }] : []),
    ...(range ? [{ zoom: range.min + zoom * (range.max - range.min) }] : []),
  ];
  if (advanced.length > 0) await track.applyConstraints({ advanced });
}

/**
 * The part of expo-camera's CameraView that the app uses. In a browser that one cannot be asked
 * for a size, and its 640 × 480 is too coarse to be evidence.
 */
export function LiveCamera({ ref, enableTorch, zoom, onCameraReady, onMountError }) {
  const { log } = useServices();
  const videoRef = useRef(null);
  const [track, setTrack] = useState(null);
  const fail = useEffectEvent(onMountError);

  useImperativeHandle(ref, () => ({
    takePictureAsync: async ({ quality }) => ({ uri: takeFrame(videoRef.current, quality) }),
  }));

  useEffect(() => {
    const video = videoRef.current;
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA }).then(
      (stream) => (video.srcObject = stream),
      (error) => void fail(error),
    );
    return () => void opening.then((stream) => stream && stopStream(stream));
  }, []);

  useEffect(() => {
    if (track) adjust(track, { enableTorch, zoom }).catch(log);
  }, [track, enableTorch, zoom, log]);

  function onLoaded({ currentTarget: video }) {
    setTrack(video.srcObject.getVideoTracks()[0]);
    // A picture taken before a frame has been shown is black.
    video.requestVideoFrameCallback(() => onCameraReady());
  }

  return (
    <video autoPlay muted playsInline ref={videoRef} onLoadedData={onLoaded} style={FILLING} />
  );
}
