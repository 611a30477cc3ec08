import { OFFLINE_MESSAGE } from '@toeboard/core/plans/refusals.js';
import { counted } from '@toeboard/core/words.js';
import { View } from 'react-native';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useSync } from '../../hooks/useSync.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { layout, useIsNarrow } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

function OfflineMessage() {
  const { waitingCount } = useSync();
  if (useCurrentPlan() === 'free') return OFFLINE_MESSAGE;
  return waitingCount > 0
    ? `Offline. ${counted(waitingCount, 'change')} saved on this device.`
    : 'Offline. Showing what is on this device.';
}

/** @param {{ wide?: boolean }} props Lines up with a header that takes the whole width. */
export function OfflineBanner({ wide }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isSignedIn = Boolean(useWorkspace());
  if (useOnline() || !isSignedIn) return null;

  return (
    <View role="status" style={styles.banner}>
      <Row style={[styles.content, !wide && layout.readable]}>
        <Icon name="cloud-offline-outline" size={20} color="warning" />
        <Text variant="label" color="warning" style={isNarrow && styles.narrowText}>
          <OfflineMessage />
        </Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  narrowText: { fontSize: 12 },
  banner: { backgroundColor: colors.warningTint },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
