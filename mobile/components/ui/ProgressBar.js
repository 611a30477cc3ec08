import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/scales.js';
import { themedStyles, useTheme } from '../../styles/theme.js';

export const ProgressBar = memo(function ProgressBar({ label, value, max = 1, tone = 'primary' }) {
  const styles = useStyles();
  const colors = useTheme();
  const percent = max > 0 ? clamp(Math.round((100 * value) / max), 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: 6 },
}));
