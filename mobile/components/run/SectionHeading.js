import { RESULTS } from '@toeboard/core/inspections/results.js';
import { counted } from '@toeboard/core/words.js';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useRun } from '../../hooks/useRun.js';
import { SPACE, TARGET } from '../../styles/scales.js';
import { unansweredIn } from '../../utils/checklistRows.js';
import { MenuSheet } from '../modal/MenuSheet.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const BULK_ANSWERS = { compliant: 'checkmark-circle-outline', na: 'remove-circle-outline' };

/** A section's name and progress, with "Mark the rest". With `onPress` the name opens a menu. */
export function SectionHeading({ section, onPress }) {
  const { results, isReadOnly, answerAll } = useRun();
  const sheet = useDisclosure();
  const total = section.items.length;
  const rest = unansweredIn(section, results);
  const name = (
    <Text variant="subheading" role="heading" aria-level={2} numberOfLines={2}>
      {section.name}
    </Text>
  );

  return (
    <Row style={styles.heading}>
      <Row grow>
        {onPress ? (
          <Touchable
            aria-label={`${section.name}. Jump to a section`}
            onPress={onPress}
            style={styles.menu}
          >
            {name}
            <Icon name="chevron-down" size={18} color="text" />
          </Touchable>
        ) : (
          name
        )}
        {total > 0 && (
          <Text variant="detail" color="muted" style={styles.whole}>
            {`${total - rest.length} of ${total}`}
          </Text>
        )}
      </Row>
      {total > 0 && rest.length === 0 && <Icon name="checkmark-circle" color="success" />}
      {rest.length > 0 && !isReadOnly && (
        <Button
          variant="link"
          title="Mark the rest…"
          aria-label={`Mark the rest of ${section.name}`}
          onPress={sheet.open}
          style={styles.markRest}
        />
      )}
      {sheet.visible && (
        <MenuSheet
          visible
          title={section.name}
          onClose={sheet.close}
          items={Object.entries(BULK_ANSWERS).map(([result, icon]) => ({
            title: `Mark ${counted(rest.length, 'unanswered item')} ${RESULTS[result].label}`,
            icon,
            color: RESULTS[result].tone,
            onPress: () => answerAll(rest, result),
          }))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET.min },
  menu: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.min,
  },
  whole: { flexShrink: 0 },
  markRest: { maxWidth: '36%' },
});
