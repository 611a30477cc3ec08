import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/scales.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { FindingBadges } from './FindingBadges.js';

export function ObservationRow({ observation, photos = [], isRepeat, onPress }) {
  return (
    <Card inset onPress={onPress} style={styles.row}>
      {photos.length > 0 && <Thumbnail photo={photos[0]} size={52} />}
      <Stack grow gap="xs">
        <FindingBadges severity={observation.severity} isRepeat={isRepeat}>
          <SyncMark compact record={observation} />
        </FindingBadges>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {observation.notes || 'No notes'}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
});
