import { RESULTS } from '@toeboard/core/inspections/results.js';
import { counted } from '@toeboard/core/words.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRun, useRunResults } from '../../hooks/useRun.js';
import { SPACE, TARGET } from '../../styles/scales.js';
import { unansweredIn } from '../../utils/checklistRows.js';
import { MenuSheet } from '../modal/MenuSheet.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const BULK_ANSWERS = { compliant: 'checkmark-circle-outline', na: 'remove-circle-outline' };

function MarkRestSheet({ section, onClose }) {
  const { answerAll } = useRun();
  const rest = unansweredIn(section, useRunResults());
  return (
    <MenuSheet
      visible
      title={section.name}
      onClose={onClose}
      items={Object.entries(BULK_ANSWERS).map(([result, icon]) => ({
        title: `Mark ${counted(rest.length, 'unanswered item')} ${RESULTS[result].label}`,
        icon,
        color: RESULTS[result].tone,
        onPress: () => answerAll(rest, result),
      }))}
    />
  );
}

/** A section's name and progress, with "Mark the rest". With `onPress` the name opens a menu. */
export function SectionHeading({ section, onPress }) {
  const { isReadOnly } = useRun();
  const restCount = useRunResults((results) => unansweredIn(section, results).length);
  // `section` follows the scroll position, which can still change after the sheet has opened.
  const [sectionToMark, setSectionToMark] = useState(null);
  const total = section.items.length;
  const Title = onPress ? Touchable : View;
  const menu = onPress && { onPress, 'aria-label': `${section.name}. Jump to a section` };

  return (
    <Row style={styles.heading}>
      <Title {...menu} style={styles.title}>
        <Row gap="xs" style={styles.name}>
          <Text variant="subheading" role="heading" aria-level={2} numberOfLines={menu ? 1 : 3}>
            {section.name}
          </Text>
          {menu && <Icon name="chevron-down" size={18} color="text" />}
        </Row>
        {total > 0 && (
          <Text variant="detail" color="muted">{`${total - restCount} of ${total}`}</Text>
        )}
      </Title>
      {total > 0 && restCount === 0 && <Icon name="checkmark-circle" color="success" />}
      {restCount > 0 && !isReadOnly && (
        <Button
          variant="link"
          title="Mark the rest…"
          aria-label={`Mark the rest of ${section.name}`}
          onPress={() => setSectionToMark(section)}
          style={styles.markRest}
        />
      )}
      {sectionToMark && (
        <MarkRestSheet section={sectionToMark} onClose={() => setSectionToMark(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET.min },
  // Under a long name the count takes a second line, and the bar keeps its height.
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.sm,
    minHeight: TARGET.min,
  },
  name: { maxWidth: '100%' },
  markRest: { maxWidth: '50%' },
});
