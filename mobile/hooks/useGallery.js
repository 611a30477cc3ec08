import { useEffect, useEffectEvent } from 'react';
import { readValue, writeValue } from '../database/values.js';
import { pickImages, takeInterruptedPick } from '../services/gallery.js';
import { showErrorToast, showToast } from '../services/toast.js';
import { useAddPhotos } from './useAddPhotos.js';
import { useWorkspace } from './useWorkspace.js';

// Android may end the app behind the picker, so whom the photos are for is written down first.
const PICKING_FOR = 'pickingPhotosFor';

/** Adds photos from the gallery to an observation. */
export function useGallery(observationId) {
  const { db } = useWorkspace();
  const { addPhotos, error } = useAddPhotos();
  const remember = (id) => db.write((sql) => writeValue(sql, PICKING_FOR, id));

  async function pick() {
    await remember(observationId);
    addPhotos(observationId, await pickImages().finally(() => remember(null)));
  }

  return { pick: () => pick().catch(showErrorToast), error };
}

/** At the app's start, completes a pick that Android cut short. */
export function useInterruptedPick() {
  const { db } = useWorkspace();
  const { addPhotos } = useAddPhotos();

  const complete = useEffectEvent(async () => {
    const uris = await takeInterruptedPick();
    const observationId = uris.length > 0 && (await db.read((sql) => readValue(sql, PICKING_FOR)));
    if (!observationId) return;
    showToast('Adding the photos you picked to their observation');
    addPhotos(observationId, uris);
  });

  useEffect(() => {
    complete().catch(showErrorToast);
  }, []);
}
