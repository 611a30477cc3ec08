import { LINK_ROLES, LINK_STATES } from '@toeboard/core/actions/fixLinks.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { dateIn, formatDate } from '@toeboard/core/dates.js';
import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useFixLinkChanges } from '../../hooks/useFixLinks.js';
import { useOnline } from '../../hooks/useOnline.js';
import { confirm } from '../../services/confirm.js';
import { layout } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { Field } from '../form/Field.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

function describeLink({ state, failure, sentAt, expiresAt }, inspection, { today, timeZone }) {
  const day = (moment) => formatDate(dateIn(moment, timeZone), today);
  if (state === 'failed') return failure;
  if (state === 'sent') return `Emailed ${day(sentAt)}. Works until ${day(expiresAt)}.`;
  return state === 'unsent' && !inspection.submittedAt && 'Goes out when the report is submitted.';
}

/** One holder's link. `actions` are those that it reaches. */
export function FixLinkRow({ link, actions, inspection }) {
  const { role, name, email, state } = link;
  const { send, revoke } = useFixLinkChanges(inspection.id);
  const canChange = useOnline() && state !== undefined;
  const detail = describeLink(link, inspection, useCalendar());
  const latest = revoke.submittedAt > send.submittedAt ? revoke : send;

  async function askAndRevoke() {
    const isSure = await confirm({
      title: 'Revoke this link?',
      message: `Every copy sent to ${email} stops working. You can send a new one later.`,
      confirmTitle: 'Revoke link',
      destructive: true,
    });
    if (isSure) revoke.mutate(link);
  }

  return (
    <Card inset role="group" aria-label={`${LINK_ROLES[role]}: ${email}`} style={styles.row}>
      <Row top>
        <Text variant="strong" style={layout.fill}>
          {name || email}
        </Text>
        {state && <Badge {...LINK_STATES[state]} />}
      </Row>
      <Field hint={detail} error={latest.error?.message}>
        <Text variant="detail" color="muted">
          {compact([LINK_ROLES[role], name && email]).join(' · ')}
        </Text>
      </Field>
      {canChange && (
        <Row wrap gap="xl" style={styles.buttons}>
          {!actions.every(isClosed) && (
            <Button
              variant="link"
              icon="mail-outline"
              title={state === 'unsent' ? 'Send link' : 'Send again'}
              loading={send.isPending}
              onPress={() => send.mutate(link)}
            />
          )}
          {['queued', 'sent', 'failed'].includes(state) && (
            <Button
              variant="link"
              icon="ban-outline"
              title="Revoke"
              loading={revoke.isPending}
              onPress={askAndRevoke}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, padding: SPACE.md },
  buttons: { marginBottom: -SPACE.xs, rowGap: 0 },
});
