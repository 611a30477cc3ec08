import { actionsCoveredBy } from '@toeboard/core/actions/fixLinks.js';
import { useFixLinks } from '../../hooks/useFixLinks.js';
import { useOnline } from '../../hooks/useOnline.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { RetryNotice } from '../ui/RetryNotice.js';
import { Text } from '../ui/Text.js';
import { FixLinkRow } from './FixLinkRow.js';

/** Who holds a link to an inspection's actions, or to the one of `actionId`. */
export function FixLinks({ content, actionId }) {
  const isOnline = useOnline();
  const { links, error, refetch } = useFixLinks(content);
  const shown = links
    .map((link) => ({ link, actions: actionsCoveredBy(link, content) }))
    .filter(({ actions }) => !actionId || actions.some(({ id }) => id === actionId));

  return (
    <Card title="Fix links">
      <Text variant="detail" color="muted">
        {shown.length > 0
          ? 'A link lets someone with no account comment and report a fix.'
          : "Add a responsible party's email to send them a link. They can report the fix with no account."}
      </Text>
      {shown.map((row) => (
        <FixLinkRow
          key={`${row.link.role} ${row.link.email}`}
          {...row}
          inspection={content.inspection}
        />
      ))}
      {shown.length > 0 && !isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Connect to send or revoke a link."
        />
      )}
      {isOnline && (
        <RetryNotice title="The links could not be loaded" error={error} onRetry={refetch} />
      )}
    </Card>
  );
}
