import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { useGallery } from '../../hooks/useGallery.js';
import { useGate } from '../../hooks/useGate.js';
import { useObservationDraft } from '../../hooks/useObservationDraft.js';
import { useRecords } from '../../hooks/useRecords.js';
import { confirm } from '../../services/confirm.js';
import { FindingAction } from '../actions/FindingAction.js';
import { Field } from '../form/Field.js';
import { PhotoTiles } from '../photo/PhotoTiles.js';
import { SourceTile } from '../photo/SourceTile.js';
import { FreeLeft } from '../plan/FreeLeft.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { NotSavedNotice } from './NotSavedNotice.js';
import { ObservationFields } from './ObservationFields.js';
import { ObservationFrame } from './ObservationFrame.js';

const SAVED = { label: 'Saved', tone: 'success', icon: 'checkmark' };
const NOT_SAVED = { label: 'Not saved', tone: 'danger', icon: 'alert-circle-outline' };
const DELETE = {
  title: 'Delete this observation?',
  message: 'Its photos and its corrective action are deleted with it.',
  confirmTitle: 'Delete observation',
  destructive: true,
};

export function ObservationEditor({ observationId, onBack, ...frame }) {
  const { content, finding } = frame;
  const ids = { inspectionId: content.inspection.id, observationId };
  const navigation = useNavigation();
  const { remove } = useRecords();
  const { admit } = useGate();
  const draft = useObservationDraft({ ...ids, finding });
  const gallery = useGallery(observationId);
  const badge = draft.hasFailed ? NOT_SAVED : finding.observation && SAVED;

  // The system may end the app behind a camera or a picker, so the draft goes to disk first.
  const onceSaved = (open) => async () => (await draft.change()) && open();
  const addingPhoto = (open) => async () =>
    (await admit('photos', content.photos.length)) && onceSaved(open)();
  const openCamera = () => navigation.navigate(ROUTES.camera, ids);

  async function discard() {
    if (!draft.isEmpty) {
      if (!(await confirm(DELETE))) return;
      if (finding.observation && !(await remove(finding.observation))) return;
    }
    draft.leave(onBack);
  }

  return (
    <ObservationFrame
      {...frame}
      onBack={onBack}
      right={badge && <Badge {...badge} />}
      footer={
        <>
          <Button grow variant="danger" title="Delete" onPress={discard} />
          <Button grow={6} title="Done" onPress={onBack} />
        </>
      }
    >
      <NotSavedNotice draft={draft} />
      <Field error={gallery.error?.message}>
        <Row wrap>
          <SourceTile isMain icon="camera" title="Camera" onPress={addingPhoto(openCamera)} />
          <SourceTile icon="images-outline" title="Gallery" onPress={addingPhoto(gallery.pick)} />
          <PhotoTiles {...ids} photos={finding.photos} />
        </Row>
        <FreeLeft counter="photos" used={content.photos.length} />
      </Field>
      <ObservationFields values={draft.values} onChange={draft.change} />
      <FindingAction
        inspection={content.inspection}
        finding={{ ...finding, observation: draft.values }}
        onceSaved={onceSaved}
      />
    </ObservationFrame>
  );
}
