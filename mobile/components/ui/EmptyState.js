import { View } from 'react-native';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** Says why there is nothing to show and what to do next. `action` holds a button's props. */
export function EmptyState({ icon = 'file-tray-outline', title, message, action }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    padding: SPACE.xl,
  },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  action: { alignSelf: 'center', minWidth: 160, marginTop: SPACE.md },
}));
