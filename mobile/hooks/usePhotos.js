import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { listUploads } from '../database/files.js';
import { useLocalQuery } from './useLocalQuery.js';
import { orToast } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

const WITH_FILES = ['photo', 'actionEvent'];
const UPLOADS = {
  key: ['uploads'],
  watch: ['upload', ...WITH_FILES],
  read: listUploads,
};

/** `store(bytes)` gives a photo's SHA-256, and `uriOf(sha256, { small })` its local URI. */
export const usePhotos = () => useWorkspace().photos;

/**
 * A query for the address of an image on the device, which is fetched and kept if need be.
 * @param {{ small?: boolean }} [options] The 800 px copy will do.
 */
export function usePhotoUri(sha256, { small = false } = {}) {
  const photos = usePhotos();
  return useQuery({
    queryKey: ['photoUri', sha256, small],
    queryFn: () => photos.uriOf(sha256, { small }),
    // A colleague's photo can arrive after its record, which then changes to say so.
    meta: { retryOn: WITH_FILES },
    enabled: Boolean(sha256),
    staleTime: Infinity,
  });
}

/** How a photo's upload stands. `fraction` is null unless it is going up right now. */
export function useUpload(sha256) {
  const { uploads } = useWorkspace();
  const { data: uploadState = 'uploaded' } = useLocalQuery({
    ...UPLOADS,
    select: (all) => all.find((upload) => upload.sha256 === sha256)?.uploadState,
  });
  const fraction = useStore(uploads.progress, (now) =>
    now.sha256 === sha256 ? now.fraction : null,
  );
  return { uploadState, fraction, retry: () => orToast(uploads.retry(sha256)) };
}

/** Every photo that is not on the server yet. */
export function useUploads() {
  const { uploads } = useWorkspace();
  const { data = [] } = useLocalQuery(UPLOADS);
  return { uploads: data, retry: (sha256) => orToast(uploads.retry(sha256)) };
}
