import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export function ScreenHeader({ title, subtitle, large, wide, left, right, below, onBack }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Stack gap="xs" style={[styles.content, !wide && layout.readable]}>
        <Row style={styles.titleRow}>
          {!large && (
            <IconButton
              icon="chevron-back"
              label="Go back"
              color="primary"
              size={26}
              onPress={onBack}
              style={styles.back}
            />
          )}
          {left}
          <View style={styles.titles}>
            <Text variant={large ? 'title' : 'heading'} aria-level={1} numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="detail" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          <View style={[styles.right, large && styles.iconsAtEdge]}>{right}</View>
        </Row>
        {below}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  titleRow: { minHeight: TARGET.button },
  titles: { flex: 1, paddingVertical: SPACE.xs },
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  right: { flexDirection: 'row', alignItems: 'center' },
  // Aligns the last icon, not its larger touch target, with the content's edge.
  iconsAtEdge: { marginRight: -10 },
}));
