import { fixPhotosOf } from '@toeboard/core/actions/history.js';
import { ArrivingTiles } from '../photo/ArrivingTiles.js';
import { ActionPhoto } from './ActionPhoto.js';

/** The photos of an action's fix, and then those still being stored. */
export function CloseOutTiles({ action: { id: actionId, events }, size }) {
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
      <ArrivingTiles ownerId={actionId} stored={events} size={size} />
    </>
  );
}
