import { View } from 'react-native';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { useOnline } from '../../hooks/useOnline.js';
import { layout } from '../../styles/layout.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { getBackupState } from './backupState.js';

export function BackupCard({ sync }) {
  const isOnline = useOnline();
  const describeMoment = useDescribeMoment();
  const { icon, tone, title } = getBackupState(sync, isOnline);
  const { lastSyncedAt, error } = sync;

  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} color={tone} size={36} />
        <View role="status" style={layout.fill}>
          <Text variant="subheading">{title}</Text>
          <Text variant="detail" color="muted">
            {lastSyncedAt ? `Last backup ${describeMoment(lastSyncedAt)}` : 'No backup yet'}
          </Text>
        </View>
      </Row>
      {isOnline && error && (
        <Notice title="Toeboard keeps trying by itself" message={error.message} />
      )}
    </Card>
  );
}
