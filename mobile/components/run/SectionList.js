import { View } from 'react-native';
import { useRun, useRunResults } from '../../hooks/useRun.js';
import { layout } from '../../styles/layout.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { GENERAL_SECTION, unansweredIn } from '../../utils/checklistRows.js';
import { Badge } from '../ui/Badge.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

function SectionButton({ section, isCurrent, onPress }) {
  const styles = useStyles();
  const { name, items } = section;
  const itemCount = items.length;
  const answeredCount = useRunResults(
    (results) => itemCount - unansweredIn(section, results).length,
  );
  const deficientCount = useRunResults(
    (results) => items.filter(({ id }) => results.get(id) === 'deficient').length,
  );

  return (
    <Touchable
      aria-label={
        itemCount ? `${name}, ${answeredCount} of ${itemCount}, ${deficientCount} deficient` : name
      }
      aria-current={isCurrent}
      onPress={onPress}
      style={[styles.section, isCurrent && styles.current]}
    >
      <Row>
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        {deficientCount > 0 && (
          <Badge tone="danger" icon="warning-outline" label={deficientCount} />
        )}
        {itemCount > 0 && (
          <Text variant="detail" color="muted">{`${answeredCount} of ${itemCount}`}</Text>
        )}
      </Row>
      {itemCount > 0 && (
        <ProgressBar
          label={name}
          value={answeredCount}
          max={itemCount}
          tone={answeredCount === itemCount ? 'success' : 'primary'}
        />
      )}
    </Touchable>
  );
}

/** Every section with its progress. Choosing one jumps to it. */
export function SectionList({ current, onChoose }) {
  const styles = useStyles();
  const { sections, hasGeneral } = useRun();

  return (
    <View role="group" aria-label="Sections" style={styles.list}>
      {(hasGeneral ? [...sections, GENERAL_SECTION] : sections).map((section, index) => (
        <SectionButton
          key={index}
          section={section}
          isCurrent={section === current}
          onPress={() => onChoose(section)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { marginHorizontal: -SPACE.sm },
  section: {
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.button,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  current: { backgroundColor: colors.primaryTint },
}));
