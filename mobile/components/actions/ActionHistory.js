import { historyOf } from '@toeboard/core/actions/history.js';
import { commentSchema } from '@toeboard/core/actions/schemas.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { SPACE, TARGET } from '../../styles/scales.js';
import { TextField } from '../form/TextField.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { ActionPhoto } from './ActionPhoto.js';

const SHOWN_AT_FIRST = 6;
const ICONS = {
  created: 'flag-outline',
  comment: 'chatbubble-outline',
  photo: 'camera-outline',
  retitled: 'create-outline',
  assigned: 'person-outline',
  delegated: 'people-outline',
  rescheduled: 'calendar-outline',
  started: 'play-outline',
  changed: 'create-outline',
  sent_back: 'arrow-undo-outline',
  closed: 'checkmark-circle',
  reopened: 'refresh',
  fix_reported: 'checkmark-done',
  notified: 'mail-outline',
  undelivered: 'alert-circle-outline',
};

function Entry({ entry: { kind, tone, headline, text, sha256, byline, event } }) {
  return (
    <Row top role="listitem">
      <Icon name={ICONS[kind]} size={20} color={tone} />
      <Stack grow gap="xs">
        <View>
          <Text selectable variant="detail">
            {Boolean(text) && <Text variant="label">{`${headline}: `}</Text>}
            {text || headline}
          </Text>
          <Text variant="caption" color="muted">
            {byline}
          </Text>
        </View>
        {sha256 && (
          <ActionPhoto
            actionId={event.actionId}
            photo={{ sha256 }}
            label={`Photo: ${byline}`}
            size={56}
          />
        )}
        <SyncMark record={event} />
      </Stack>
    </Row>
  );
}

function CommentBox({ action }) {
  const edits = useActionEdits();
  const { field, submit, isSubmitting } = useDraftForm(commentSchema, `comment ${action.id}`);
  const isTyping = useWatch(field) !== '';

  return (
    <>
      <TextField
        {...field}
        multiline
        aria-label="Add a comment"
        placeholder="Add a comment"
        hint={isTyping && 'Anyone with a fix link to this action can read it.'}
        style={styles.comment}
      />
      {isTyping && (
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          title="Post comment"
          loading={isSubmitting}
          onPress={submit((comment) => edits.comment(action, comment))}
        />
      )}
    </>
  );
}

/** All that has happened to an action, newest first. */
export function ActionHistory({ action, calendar }) {
  const whole = useDisclosure();
  const entries = historyOf(action.events, calendar).reverse();
  const shown = whole.visible ? entries : entries.slice(0, SHOWN_AT_FIRST);

  return (
    <Card
      title="History"
      action={
        shown.length < entries.length && (
          <Button variant="link" title={`Show all ${entries.length}`} onPress={whole.open} />
        )
      }
    >
      <Stack role="list" aria-label="History" style={styles.entries}>
        {shown.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
      </Stack>
      <CommentBox action={action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  entries: { marginBottom: SPACE.xs },
  comment: { minHeight: TARGET.field },
});
