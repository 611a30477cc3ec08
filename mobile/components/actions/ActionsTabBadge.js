import { View } from 'react-native';
import { useOverdueCount, useReadyToVerify } from '../../hooks/useActionAlerts.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const MOST_SHOWN = 99;

/** On the tab: how many actions are overdue, or else a tick when a fix awaits verifying. */
export function ActionsTabBadge({ style }) {
  const styles = useStyles();
  const overdueCount = useOverdueCount();
  const readyCount = useReadyToVerify()?.length ?? 0;
  if (overdueCount + readyCount === 0) return null;

  const isLate = overdueCount > 0;
  return (
    <View
      role="img"
      aria-label={isLate ? `${overdueCount} overdue` : `${readyCount} ready to verify`}
      style={[styles.badge, isLate && styles.late, style]}
    >
      {isLate ? (
        <Text variant="caption" color="onTone" maxFontSizeMultiplier={1.3} style={styles.count}>
          {overdueCount > MOST_SHOWN ? `${MOST_SHOWN}+` : overdueCount}
        </Text>
      ) : (
        <Icon name="checkmark" size={12} color="onTone" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  late: { paddingHorizontal: SPACE.xs, backgroundColor: colors.danger },
  count: { fontWeight: '700' },
}));
