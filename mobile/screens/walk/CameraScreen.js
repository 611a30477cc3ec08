import { isFinished } from '@toeboard/core/inspections/status.js';
import { counted } from '@toeboard/core/words.js';
import { CameraPage } from '../../components/photo/CameraPage.js';
import { PhotoTiles } from '../../components/photo/PhotoTiles.js';
import { describeLeft } from '../../components/plan/FreeLeft.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { ROUTES } from '../../constants/routes.js';
import { useAddPhotos } from '../../hooks/useAddPhotos.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { useGallery } from '../../hooks/useGallery.js';
import { findingAt } from '../../utils/findingAt.js';

export function CameraScreen({ route: { params: ids } }) {
  const goBack = useBackTo(ROUTES.observation, ids);
  const { addPhotos } = useAddPhotos();
  const plan = useCurrentPlan();
  const gallery = useGallery(ids.observationId);

  function selectPhotos(inspection) {
    const { observation, photos } = findingAt(inspection, ids);
    const used = inspection.content.photos.length;
    return observation && !isFinished(inspection.summary) ? { photos, used } : null;
  }

  function describeCount(photos, used) {
    if (plan === 'free') return describeLeft('photos', used);
    return photos.length > 0 ? counted(photos.length, 'photo') : 'No photos yet';
  }

  return (
    <WithInspection id={ids.inspectionId} title="Camera" select={selectPhotos}>
      {({ photos, used }) => (
        <CameraPage
          subtitle={describeCount(photos, used)}
          onPicture={(uri) => addPhotos(ids.observationId, [uri])}
          onUseGallery={() => gallery.pick().then(goBack)}
          onDone={goBack}
        >
          <PhotoTiles {...ids} photos={photos} size={64} />
        </CameraPage>
      )}
    </WithInspection>
  );
}
