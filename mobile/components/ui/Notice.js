import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { TONE_ICONS } from '../../constants/toneIcons.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A message that stays in view. `action` and `secondaryAction` hold its buttons' props. */
export function Notice({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  secondaryAction,
  children,
}) {
  const colors = useTheme();
  const actions = compact([action, secondaryAction]);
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
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((button) => (
              <Button key={button.title} variant="secondary" {...button} style={styles.button} />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.control },
  actions: { marginTop: SPACE.xs },
  button: { minHeight: TARGET.min },
});
