import { counted } from '@toeboard/core/words.js';
import { StyleSheet } from 'react-native';
import { useSubmissions } from '../../hooks/useSubmissions.js';
import { SPACE } from '../../styles/scales.js';
import { Icon } from '../ui/Icon.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

function describeMail(deliveries) {
  const countOf = (wanted) => deliveries.filter(({ state }) => state === wanted).length;
  if (countOf('failed') > 0) {
    return { color: 'danger', text: `${counted(countOf('failed'), 'recipient')} did not get it.` };
  }
  const isDone = deliveries.length > 0 && countOf('queued') === 0;
  const text = isDone
    ? `Emailed to ${counted(deliveries.length, 'recipient')}.`
    : 'Signed, sealed and kept on file.';
  return { color: 'muted', text };
}

export function SubmittedNotice({ inspectionId }) {
  const latest = useSubmissions(inspectionId).data?.find(({ kind }) => kind === 'full');
  const { color, text } = describeMail(latest?.deliveries ?? []);
  return (
    <Stack gap="xs" role="status" style={styles.notice}>
      <Icon name="checkmark-circle" size={64} color="success" />
      <Text variant="title" aria-level={2} center>
        Report submitted
      </Text>
      <Text color={color} center>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'center', paddingVertical: SPACE.md } });
