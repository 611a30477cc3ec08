import { useNavigation } from '@react-navigation/native';
import { counted } from '@toeboard/core/words.js';
import { memo } from 'react';
import { ROUTES } from '../../constants/routes.js';
import { useEarlierActions } from '../../hooks/useActions.js';
import { layout } from '../../styles/layout.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** One line above the checklist, for as long as earlier visits have left something open. */
export const EarlierActionsBar = memo(function EarlierActionsBar({ inspection }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useEarlierActions(inspection).data?.length;
  if (!count) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.earlierActions, { inspectionId: inspection.id })}
      style={styles.bar}
    >
      <Icon name="construct-outline" size={20} color="primary" />
      <Text variant="label" color="primary" style={layout.fill}>
        {`${counted(count, 'open action')} from earlier visits`}
      </Text>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TARGET.min,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryTint,
  },
}));
