import { useNavigation } from '@react-navigation/native';
import { observationSchema } from '@toeboard/core/records/schemas.js';
import { useEffect, useEffectEvent } from 'react';
import { useArrivingPhotos } from './useAddPhotos.js';
import { useAutosave } from './useAutosave.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useRecords } from './useRecords.js';

const saysNothing = ({ notes, severity, contributingFactors, recommendation }, item) =>
  !notes.trim() &&
  severity === null &&
  contributingFactors.length === 0 &&
  ['', item?.recommendation].includes(recommendation.trim());

/**
 * The observation in the editor. A new one is stored at its first change, and one that is left
 * with nothing of the inspector's own is removed.
 */
export function useObservationDraft({ inspectionId, observationId, finding }) {
  const { observation, item, photos, action } = finding;
  const navigation = useNavigation();
  const { remove } = useRecords();
  const arrivingCount = useArrivingPhotos(observationId, photos).length;
  const start = { inspectionId, itemId: item?.id, recommendation: item?.recommendation };
  const draft = useAutosave(
    observation ?? { type: 'observation', id: observationId, ...observationSchema.parse(start) },
  );
  const isEmpty = saysNothing(draft.values, item) && photos.length + arrivingCount === 0 && !action;
  const leave = useLeaveGuard(draft.hasFailed && !isEmpty);

  const removeIfEmpty = useEffectEvent(() => {
    if (observation && isEmpty) remove(observation);
  });
  useEffect(() => navigation.addListener('beforeRemove', () => removeIfEmpty()), [navigation]);

  return { ...draft, isEmpty, leave };
}
