import { useInterruptedPick } from '../../hooks/useGallery.js';

/** Draws nothing. It stands above the screens, since an app that was ended restarts at Home. */
export function InterruptedPick() {
  useInterruptedPick();
  return null;
}
