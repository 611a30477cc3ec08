import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { usePreviousVisit } from '../../hooks/usePreviousVisit.js';
import { SPACE } from '../../styles/scales.js';
import { Sheet } from '../modal/Sheet.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { FindingCard } from './FindingCard.js';

const WORST_FEW = 3;

/** What a signer sees before signing: the worst findings at a glance, and all of them at a tap. */
export function FindingsDigest({ inspection, findings }) {
  const sheet = useDisclosure();
  const { data: previousVisit } = usePreviousVisit(inspection);

  return (
    <>
      <Card inset onPress={sheet.open} style={styles.digest}>
        <Stack grow gap="xs">
          {findings.slice(0, WORST_FEW).map(({ number, observation, item }) => (
            <Text key={number} variant="detail" numberOfLines={1}>
              {`${number}. ${observation?.notes || item?.question || 'General observation'}`}
            </Text>
          ))}
          <Text variant="label" color="primary">
            {findings.length > WORST_FEW ? `Read all ${findings.length} findings` : 'Read in full'}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Card>
      <Sheet visible={sheet.visible} title="Findings" onClose={sheet.close}>
        {findings.map((finding) => (
          <FindingCard inset key={finding.number} finding={finding} previousVisit={previousVisit} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  digest: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
});
