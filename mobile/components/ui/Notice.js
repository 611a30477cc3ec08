import { StyleSheet } from 'react-native';
import { TONE_ICONS } from '../../constants/toneIcons.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A message that stays in view. `action` holds the props of its button. */
export function Notice({ tone = 'warning', icon, title, message, action, children }) {
  const colors = useTheme();
  return (
    <Row
      top
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
      <Stack grow gap="xs">
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="detail">{message}</Text>}
        {children}
        {action && <Button variant="secondary" {...action} style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.control },
  action: { alignSelf: 'flex-start', minHeight: TARGET.min, marginTop: SPACE.xs },
});
