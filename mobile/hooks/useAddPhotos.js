import { useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { showErrorToast } from '../services/toast.js';
import { useGate } from './useGate.js';
import { useRecords } from './useRecords.js';
import { useServices } from './useServices.js';
import { useStoreImage } from './useStoreImage.js';

const mutationKey = ['addPhoto'];
// Each one is decoded whole, so a large pick must go one at a time.
const ONE_AT_A_TIME = { id: 'addPhoto' };

/** Every photo of an observation is added here. The work goes on after its screen has closed. */
export function useAddPhotos() {
  const { newId } = useServices();
  const { save } = useRecords();
  const { admitInto } = useGate();
  const storeImage = useStoreImage();
  const [error, setError] = useState(null);

  const { mutate } = useMutation({
    mutationKey,
    scope: ONE_AT_A_TIME,
    async mutationFn({ id, observationId, uri, batch }) {
      // Closing the paywall gives up the rest of a pick too.
      batch.isGivenUp ||= !(await admitInto('photos', observationId));
      if (batch.isGivenUp) return;
      await save({ type: 'photo', id, observationId, sha256: await storeImage(uri) });
    },
    onError(failure) {
      setError(failure);
      showErrorToast(failure);
    },
  });

  function addPhotos(observationId, uris) {
    setError(null);
    const batch = { isGivenUp: false };
    for (const uri of uris) mutate({ id: newId(), observationId, uri, batch });
  }

  return { addPhotos, error };
}

/** How many of an observation's photos are still being resized, and not yet among `photos`. */
export function useArrivingPhotoCount(observationId, photos) {
  const arriving = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return arriving.filter(
    (one) => one.observationId === observationId && !photos.some(({ id }) => id === one.id),
  ).length;
}
