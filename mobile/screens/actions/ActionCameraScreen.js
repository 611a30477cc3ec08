import { useState } from 'react';
import { CloseOutTiles } from '../../components/actions/CloseOutTiles.js';
import { WithAction } from '../../components/actions/WithAction.js';
import { CameraPage } from '../../components/photo/CameraPage.js';
import { PhotoReview } from '../../components/photo/PhotoReview.js';
import { ROUTES } from '../../constants/routes.js';
import { useAddPhotos } from '../../hooks/useAddPhotos.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { useGallery } from '../../hooks/useGallery.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';

/** An action's history is append-only, so each photo is reviewed before it is recorded. */
export function ActionCameraScreen({ route }) {
  const { actionId } = route.params;
  const leave = useBackTo(ROUTES.action, { actionId });
  const { addPhotos } = useAddPhotos();
  const gallery = useGallery(actionId);
  const [capturedUri, setCapturedUri] = useState(null);
  useLeaveGuard(capturedUri !== null);

  function acceptPhoto() {
    addPhotos(actionId, [capturedUri]);
    setCapturedUri(null);
  }

  if (capturedUri) {
    return (
      <PhotoReview
        uri={capturedUri}
        subtitle="Once used, it stays in the history"
        onAccept={acceptPhoto}
        onDiscard={() => setCapturedUri(null)}
        onBack={leave}
      />
    );
  }

  return (
    <WithAction id={actionId} title="Camera">
      {({ action }) => (
        <CameraPage
          subtitle="Close-out photo"
          onPicture={setCapturedUri}
          onUseGallery={() => gallery.pick().then(leave)}
          onDone={leave}
        >
          <CloseOutTiles action={action} size={64} />
        </CameraPage>
      )}
    </WithAction>
  );
}
