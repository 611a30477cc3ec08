import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { SPACE } from '../../styles/scales.js';
import { useTheme } from '../../styles/theme.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export function LoadingState({ label = 'Loading…' }) {
  const colors = useTheme();
  // A covered screen does not load, so its spinner would animate indefinitely.
  const isScreenVisible = useIsScreenVisible();
  return (
    <Stack role="status" style={styles.state}>
      <ActivityIndicator
        aria-hidden
        animating={isScreenVisible}
        size="large"
        color={colors.primary}
      />
      <Text variant="detail" color="muted" center>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
});
