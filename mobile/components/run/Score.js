import { formatScore } from '@toeboard/core/inspections/score.js';
import { StyleSheet, View } from 'react-native';
import { useRunSelector } from '../../hooks/useRun.js';
import { Text } from '../ui/Text.js';

export function Score() {
  const formattedScore = useRunSelector(({ summary }) => formatScore(summary.score));
  return (
    <View accessible role="group" aria-label={`Score ${formattedScore}`} style={styles.score}>
      <Text variant="figure">{formattedScore}</Text>
      <Text variant="caption" color="muted">
        Score
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });
