import { useIsFocused } from '@react-navigation/native';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { useCloseOutPhotos } from '../../hooks/useCloseOutPhotos.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { showToast } from '../../services/toast.js';
import { Field } from '../form/Field.js';
import { TextField } from '../form/TextField.js';
import { Sheet } from '../modal/Sheet.js';
import { SourceTile } from '../photo/SourceTile.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { CloseOutTiles } from './CloseOutTiles.js';
import { ACTION_STEPS } from './actionSteps.js';

function CloseOutPhotos({ action }) {
  const { sources } = useCloseOutPhotos(action);
  return (
    <Field label="Close-out photos">
      <Row wrap>
        {sources.map((source) => (
          <SourceTile key={source.title} {...source} />
        ))}
        <CloseOutTiles action={action} />
      </Row>
    </Field>
  );
}

/** Asks for the note or reason of one of `ACTION_STEPS`, then takes that step. */
export function StepSheet({ action, step, onClose }) {
  const { schema, start, title, label, hint, button, done, takesPhotos } = ACTION_STEPS[step];
  const edits = useActionEdits();
  const form = useDraftForm(schema, `${step} ${action.id}`, start);
  // A sheet stands above every screen, so it steps aside for the camera and the photo viewer.
  const isFocused = useIsFocused();

  const take = form.submit(async (values) => {
    const isSaved = await edits[step](action, values);
    if (isSaved) {
      onClose();
      showToast(done);
    }
    return isSaved;
  });

  return (
    <Sheet
      visible={isFocused}
      title={title}
      onClose={onClose}
      footer={<Button title={button} loading={form.isSubmitting} onPress={take} />}
    >
      <TextField {...form.field} multiline autoFocus={!takesPhotos} label={label} hint={hint} />
      {takesPhotos && <CloseOutPhotos action={action} />}
    </Sheet>
  );
}
