import { formatDueDate, isOverdue } from '@toeboard/core/actions/dueDates.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { useSiteActions } from '../../hooks/useActions.js';
import { SPACE } from '../../styles/scales.js';
import { assigneeNameOf, partiesOf, partyNameOf } from '../../utils/actionOwners.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { ValueRow } from '../ui/ValueRow.js';
import { AssigneeSheet } from './AssigneeSheet.js';
import { DueBadge } from './DueBadge.js';
import { DueDateSheet } from './DueDateSheet.js';
import { PartySheet } from './PartySheet.js';

function DueDate({ action, calendar }) {
  return (
    <Row wrap style={styles.due}>
      {isOverdue(action, calendar.today) && <DueBadge action={action} calendar={calendar} />}
      <Text variant="strong">{formatDueDate(action.dueDate, calendar.today)}</Text>
    </Row>
  );
}

/** Who has the action and when it is due. Each row opens the sheet that changes it. */
export function ActionFacts({ action, inspection, calendar }) {
  const { people } = useAccount();
  const edits = useActionEdits();
  const siteActions = useSiteActions(inspection);
  const [editing, setEditing] = useState(null);
  const opening = (name) => (isClosed(action) ? undefined : () => setEditing(name));
  const sheet = {
    onSave: (details) => edits.change([action], details),
    onClose: () => setEditing(null),
  };

  return (
    <Card style={!isClosed(action) && styles.targets}>
      <ValueRow
        label="Assignee"
        value={assigneeNameOf(action, people)}
        onPress={opening('assignee')}
      />
      <ValueRow
        label="Responsible party"
        value={partyNameOf(action) || 'None'}
        onPress={opening('party')}
      />
      <ValueRow
        label="Due"
        value={<DueDate action={action} calendar={calendar} />}
        onPress={opening('due')}
      />
      {editing === 'assignee' && (
        <AssigneeSheet
          {...sheet}
          groupIds={[inspection.groupId]}
          assigneeId={action.assigneeId}
          suggestedIds={siteActions
            .filter(({ id }) => id !== action.id)
            .map((row) => row.assigneeId)}
        />
      )}
      {editing === 'party' && (
        <PartySheet {...sheet} action={action} parties={partiesOf(siteActions)} />
      )}
      {editing === 'due' && <DueDateSheet {...sheet} dueDate={action.dueDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Rows that can be pressed bring their own height.
  targets: { gap: 0, paddingVertical: SPACE.xs },
  due: { rowGap: 0 },
});
