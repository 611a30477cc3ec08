import { useEffect, useEffectEvent } from 'react';
import { readValue, writeValue } from '../database/values.js';
import { pickImages, takeInterruptedPick } from '../services/gallery.js';
import { showErrorToast, showToast } from '../services/toast.js';
import { useAddPhotos } from './useAddPhotos.js';
import { useWorkspace } from './useWorkspace.js';

// Android may end the app behind the picker, so whom the photos are for is written down first.
const PICKING_FOR = 'pickingPhotosFor';

/** Adds photos from the gallery to an observation or an action. */
export function useGallery(ownerId) {
  const { db } = useWorkspace();
  const { addPhotos, error } = useAddPhotos();
  const remember = (id) => db.write((sql) => writeValue(sql, PICKING_FOR, id));

  async function pick() {
    await remember(ownerId);
    addPhotos(ownerId, await pickImages().finally(() => remember(null)));
  }

  return { pick: () => pick().catch(showErrorToast), error };
}

/** At the app's start, completes a pick that Android cut short. */
export function useInterruptedPick() {
  const { db } = useWorkspace();
  const { addPhotos } = useAddPhotos();

  const complete = useEffectEvent(async () => {
    const uris = await takeInterruptedPick();
    const ownerId = uris.length > 0 && (await db.read((sql) => readValue(sql, PICKING_FOR)));
    if (!ownerId) return;
    showToast('Adding the photos you picked');
    addPhotos(ownerId, uris);
  });

  useEffect(() => {
    complete().catch(showErrorToast);
  }, []);
}
