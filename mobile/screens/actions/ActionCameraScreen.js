import { CloseOutTiles } from '../../components/actions/CloseOutTiles.js';
import { WithAction } from '../../components/actions/WithAction.js';
import { CameraPage } from '../../components/photo/CameraPage.js';
import { ROUTES } from '../../constants/routes.js';
import { useAddPhotos } from '../../hooks/useAddPhotos.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { useGallery } from '../../hooks/useGallery.js';

export function ActionCameraScreen({ route }) {
  const { actionId } = route.params;
  const leave = useBackTo(ROUTES.action, { actionId });
  const { addPhotos } = useAddPhotos();
  const gallery = useGallery(actionId);

  return (
    <WithAction id={actionId} title="Camera">
      {({ action }) => (
        <CameraPage
          subtitle="Close-out photo"
          onPicture={(uri) => addPhotos(actionId, [uri])}
          onUseGallery={() => gallery.pick().then(leave)}
          onDone={leave}
        >
          <CloseOutTiles action={action} size={64} />
        </CameraPage>
      )}
    </WithAction>
  );
}
