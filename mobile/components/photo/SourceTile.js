import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { TILE_SIZE } from './Thumbnail.js';

/** A button the size of a thumbnail, for a place that photos come from. */
export function SourceTile({ icon, title, isMain, onPress }) {
  const styles = useStyles();
  const ink = isMain ? 'primary' : 'muted';
  return (
    <Touchable onPress={onPress} style={[styles.tile, isMain && styles.main]}>
      <Icon name={icon} size={26} color={ink} />
      <Text variant="label" color={ink}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  main: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
}));
