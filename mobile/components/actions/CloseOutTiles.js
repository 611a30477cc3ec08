import { fixPhotosOf } from '@toeboard/core/actions/history.js';
import { range } from 'es-toolkit';
import { useArrivingPhotoCount } from '../../hooks/useAddPhotos.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { ActionPhoto } from './ActionPhoto.js';

/** The photos of an action's fix, and then those still being stored. */
export function CloseOutTiles({ action: { id: actionId, events }, size }) {
  const arrivingCount = useArrivingPhotoCount(actionId, events);
  return (
    <>
      {fixPhotosOf(events).map((sha256, index) => (
        <ActionPhoto
          key={sha256}
          actionId={actionId}
          photo={{ sha256 }}
          label={`Close-out photo ${index + 1}`}
          size={size}
        />
      ))}
      {range(arrivingCount).map((place) => (
        <Thumbnail key={place} size={size} />
      ))}
    </>
  );
}
