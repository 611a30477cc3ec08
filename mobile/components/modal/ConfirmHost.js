import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { hostQuestions } from '../../services/confirm.js';
import { SPACE } from '../../styles/scales.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Overlay } from './Overlay.js';

/** Draws what `confirm` asks. */
export function ConfirmHost() {
  const [question, setQuestion] = useState(null);
  useEffect(() => hostQuestions(setQuestion), []);
  if (!question) return null;

  const { title, message, confirmTitle, cancelTitle = 'Cancel', destructive, answer } = question;
  return (
    <Overlay centered label={title} onClose={() => answer(false)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialog}>
        <Text variant="heading">{title}</Text>
        {Boolean(message) && <Text color="muted">{message}</Text>}
        <Row wrap gap="md" style={styles.buttons}>
          <Button grow variant="secondary" title={cancelTitle} onPress={() => answer(false)} />
          <Button
            grow
            variant={destructive ? 'destructive' : 'primary'}
            title={confirmTitle}
            onPress={() => answer(true)}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: SPACE.sm, padding: SPACE.xl },
  buttons: { marginTop: SPACE.md },
});
