import { PLACEHOLDERS, standardLetter } from '@toeboard/core/reports/coverLetter.js';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { showToast } from '../../services/toast.js';
import { Field } from '../form/Field.js';
import { TextField } from '../form/TextField.js';
import { Button } from '../ui/Button.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { Row } from '../ui/Row.js';

const NAME = 'coverLetterTemplate';

export function LetterField({ form }) {
  const letter = useWatch({ control: form.control, name: NAME });
  const selection = useRef(null);
  // Set only just after an insertion: a selection that is always controlled fights the keyboard.
  const [caret, setCaret] = useState();
  const write = (text) => form.setValue(NAME, text, { shouldDirty: true, shouldValidate: true });

  function onSelectionChange({ nativeEvent }) {
    selection.current = nativeEvent.selection;
    setCaret(undefined);
  }

  function insert(text) {
    const { start, end } = selection.current ?? { start: letter.length, end: letter.length };
    write(letter.slice(0, start) + text + letter.slice(end));
    selection.current = { start: start + text.length, end: start + text.length };
    setCaret(selection.current);
    form.setFocus(NAME);
  }

  function restoreStandard() {
    write(standardLetter());
    showToast('Standard letter restored', {
      action: { title: 'Undo', onPress: () => write(letter) },
    });
  }

  return (
    <>
      <TextField
        multiline
        control={form.control}
        name={NAME}
        label="Cover letter"
        hint="The inspector’s signature and name follow the last line."
        selection={caret}
        onSelectionChange={onSelectionChange}
        style={styles.letter}
      />
      <Field label="Insert a placeholder" hint="Each report fills these in from its inspection.">
        <ChipRow wrap aria-label="Placeholders">
          {Object.entries(PLACEHOLDERS).map(([name, label]) => (
            <Chip key={name} icon="add" label={label} onPress={() => insert(`{${name}}`)} />
          ))}
        </ChipRow>
      </Field>
      {letter !== standardLetter() && (
        <Row>
          <Button variant="link" title="Use the standard letter" onPress={restoreStandard} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ letter: { minHeight: 160, maxHeight: 340 } });
