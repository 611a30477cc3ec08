import { describeStandard } from '@toeboard/core/analytics/standards.js';
import { formatCount } from '@toeboard/core/words.js';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { SPACE, TARGET } from '../../styles/scales.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { TopCard } from './TopCard.js';

/** Pressing a standard narrows the analytics to it. */
export function StandardsCard({ standards, onChoose }) {
  return (
    <TopCard title="Top deficient standards" rows={standards}>
      {(shown) =>
        shown.map((row) => (
          <Touchable key={row.standard} onPress={() => onChoose(row.standard)} style={styles.row}>
            <Row>
              <Text variant="detail" style={layout.fill}>
                {describeStandard(row)}
              </Text>
              <Text variant="label">{formatCount(row.count)}</Text>
            </Row>
            <View aria-hidden>
              <ProgressBar value={row.count} max={standards[0].count} />
            </View>
          </Touchable>
        ))
      }
    </TopCard>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.min,
    paddingVertical: SPACE.xs,
  },
});
