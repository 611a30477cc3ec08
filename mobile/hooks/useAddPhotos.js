import { useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { findRows } from '../database/records.js';
import { showErrorToast } from '../services/toast.js';
import { useActionEdits } from './useActionEdits.js';
import { useGate } from './useGate.js';
import { useRecords } from './useRecords.js';
import { useServices } from './useServices.js';
import { useStoreImage } from './useStoreImage.js';
import { useWorkspace } from './useWorkspace.js';

const mutationKey = ['addPhoto'];
// Each one is decoded whole, so a large pick must go one at a time.
const ONE_AT_A_TIME = { id: 'addPhoto' };

/** Adds photos to an observation or an action. The work goes on after its screen has closed. */
export function useAddPhotos() {
  const { newId } = useServices();
  const { save } = useRecords();
  const { admitInto } = useGate();
  const { db } = useWorkspace();
  const actionEdits = useActionEdits();
  const storeImage = useStoreImage();
  const [error, setError] = useState(null);

  const { mutate } = useMutation({
    mutationKey,
    scope: ONE_AT_A_TIME,
    async mutationFn({ id, ownerId, uri, batch }) {
      const owner = (await db.read((sql) => findRows(sql, [ownerId]))).get(ownerId)?.record;
      // A close-out photo is an entry in its action's history, and no plan limits those.
      if (owner?.type === 'correctiveAction') {
        await actionEdits.addPhoto(owner, { id, sha256: await storeImage(uri) });
        return;
      }
      // Closing the paywall gives up the rest of a pick too.
      batch.isGivenUp ||= !(await admitInto('photos', ownerId));
      if (batch.isGivenUp) return;
      await save({ type: 'photo', id, observationId: ownerId, sha256: await storeImage(uri) });
    },
    onError(failure) {
      setError(failure);
      showErrorToast(failure);
    },
  });

  function addPhotos(ownerId, uris) {
    setError(null);
    const batch = { isGivenUp: false };
    for (const uri of uris) mutate({ id: newId(), ownerId, uri, batch });
  }

  return { addPhotos, error };
}

/** An owner's `{ id, uri }` that are still being resized, and not yet among `photos`. */
export function useArrivingPhotos(ownerId, photos) {
  const arriving = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return arriving.filter(
    (one) => one.ownerId === ownerId && !photos.some(({ id }) => id === one.id),
  );
}
