import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { useIsBackupHeldUp, useRefusals } from '../../hooks/useSync.js';
import { Badge } from '../ui/Badge.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';

/** With a connection an edit is gone in a second, and a badge that flashed by would only distract. */
function WaitingBadge() {
  if (!useIsBackupHeldUp()) return null;
  return (
    <Row>
      <Badge icon="cloud-upload-outline" label="Not backed up yet" />
    </Row>
  );
}

function RefusalNotice({ record }) {
  const navigation = useNavigation();
  const { retry } = useRefusals();
  return (
    <Notice
      tone="danger"
      title="Not backed up"
      message={record.syncError.message}
      action={{ title: 'Retry', onPress: () => retry(record.id) }}
      secondaryAction={{ title: 'Review', onPress: () => navigation.navigate(ROUTES.sync) }}
    />
  );
}

/**
 * Stands beside a record that the server does not have as it is.
 * @param {{ record: object, compact?: boolean }} props `compact` gives a badge and no buttons.
 */
export function SyncMark({ record, compact }) {
  switch (record.syncState) {
    case 'local':
      return <WaitingBadge />;
    case 'conflict':
      return <Badge tone="warning" icon="git-compare-outline" label="Conflict" />;
    case 'failed':
      if (!compact) return <RefusalNotice record={record} />;
      return <Badge tone="danger" icon="alert-circle-outline" label="Not backed up" />;
    default:
      return null;
  }
}
