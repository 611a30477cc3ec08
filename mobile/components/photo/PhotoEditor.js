import { BOUNDS } from '@toeboard/core/bounds.js';
import { View } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useRecords } from '../../hooks/useRecords.js';
import { confirm } from '../../services/confirm.js';
import { layout } from '../../styles/layout.js';
import { Field } from '../form/Field.js';
import { Input } from '../form/Input.js';
import { NotSavedNotice } from '../observation/NotSavedNotice.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';
import { PhotoStage } from './PhotoStage.js';

const REMOVE = { title: 'Remove this photo?', confirmTitle: 'Remove', destructive: true };

const withoutLastStroke = (path) => path.replace(/m[^m]*$/i, '');

/** A photo with its caption and marks. The marks are kept beside it: its bytes never change. */
export function PhotoEditor({ photo, title, onBack }) {
  const { remove } = useRecords();
  const draft = useAutosave(photo);
  const leave = useLeaveGuard(draft.hasFailed);
  const marking = useDisclosure();
  const { caption, marks } = draft.values;
  const mark = (path) => draft.change({ marks: path });

  async function discard() {
    if (!(await confirm(REMOVE))) return;
    leave(onBack);
    await remove(photo);
  }

  const buttons = marking.visible ? (
    <>
      <Button
        grow
        variant="secondary"
        icon="arrow-undo-outline"
        title="Undo"
        disabled={!marks}
        onPress={() => mark(withoutLastStroke(marks))}
      />
      <Button grow={2} title="Done marking" onPress={marking.close} />
    </>
  ) : (
    <>
      <Button
        grow
        variant="secondary"
        icon="brush-outline"
        title="Mark up"
        onPress={marking.open}
      />
      <Button grow={3} title="Done" onPress={onBack} />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      title={title}
      onBack={onBack}
      right={
        <IconButton icon="trash-outline" label="Remove photo" color="danger" onPress={discard} />
      }
      footer={buttons}
    >
      <PhotoStage photo={draft.values} onMark={marking.visible ? mark : null} />
      <View style={[layout.padded, layout.readable]}>
        <NotSavedNotice draft={draft} />
        {marking.visible ? (
          <Text variant="detail" color="muted" center>
            Draw on the photo to point out the hazard. The original is kept as it was taken.
          </Text>
        ) : (
          <Field label="Caption">
            <Input
              aria-label="Caption"
              placeholder="What does it show?"
              maxLength={BOUNDS.lineLength}
              value={caption}
              onChangeText={(text) => draft.change({ caption: text })}
            />
          </Field>
        )}
      </View>
    </Screen>
  );
}
