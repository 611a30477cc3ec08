import { dueBadgeOf } from '@toeboard/core/actions/dueDates.js';
import { isClosed, statusBadgeOf } from '@toeboard/core/actions/status.js';
import { severityOf } from '@toeboard/core/inspections/severity.js';
import { compact } from 'es-toolkit';
import { useCalendar } from '../../hooks/useCalendar.js';
import { joinPhrases } from '../../utils/lineBreaks.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Badge } from '../ui/Badge.js';
import { ExternalLink } from '../ui/ExternalLink.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { ActionFacts } from './ActionFacts.js';
import { ActionHistory } from './ActionHistory.js';
import { FixLinks } from './FixLinks.js';
import { FoundAndFixed } from './FoundAndFixed.js';

export const formatActionSubtitle = ({ action, content }) =>
  joinPhrases([content.inspection.siteName, `Finding ${action.number}`]);

/** An action's whole story: the body of its screen, and of the second pane. */
export function ActionDetail({ action, content }) {
  const { item, observation } = action;
  const calendar = useCalendar();
  const { label, tone } = severityOf(action.severity);

  return (
    <>
      <SyncMark record={action} />
      <Row wrap>
        <Badge {...statusBadgeOf(action)} />
        <Badge label={label} tone={tone} />
        {item && <ExternalLink url={item.standardUrl} label={item.standardCode} />}
      </Row>
      {isClosed(action) && (
        <Notice
          tone="success"
          title={compact([dueBadgeOf(action, calendar).label, action.closedByName]).join(' by ')}
          message={action.closeNote}
        />
      )}
      <FoundAndFixed action={action} />
      <Stack gap="xs">
        {Boolean(observation.notes) && <Text selectable>{observation.notes}</Text>}
        {item && (
          <Text variant="detail" color="muted">
            {item.question}
          </Text>
        )}
      </Stack>
      <ActionFacts action={action} inspection={content.inspection} calendar={calendar} />
      <ActionHistory action={action} calendar={calendar} />
      <FixLinks content={content} actionId={action.id} />
    </>
  );
}
