import { isReadyToVerify, statusBadgeOf } from '@toeboard/core/actions/status.js';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { ownerNameOf } from '../../utils/actionOwners.js';
import { FindingBadges } from '../observation/FindingBadges.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { DueBadge } from './DueBadge.js';

const PHOTO_SIZE = 72;

/**
 * One action in a list.
 * @param {object} props
 * @param {boolean} [props.isTicked] Given only while several are being selected.
 * @param {boolean} [props.isShown] It is the one open in the second pane.
 */
export const ActionCard = memo(function ActionCard({
  action,
  people,
  calendar,
  isTicked,
  isShown,
  onPress,
  onLongPress,
}) {
  const styles = useStyles();
  const isCheckbox = isTicked !== undefined;

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isTicked}
      aria-current={isShown}
      onPress={() => onPress(action)}
      onLongPress={onLongPress && (() => onLongPress(action))}
      style={[styles.card, (isTicked || isShown) && styles.chosen]}
    >
      {action.photoSha256 ? (
        <Thumbnail photo={{ sha256: action.photoSha256 }} size={PHOTO_SIZE} />
      ) : (
        <View style={styles.noPhoto}>
          <Icon name="construct-outline" size={26} />
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {action.title}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.place}>
          {`${action.siteName} · ${ownerNameOf(action, people)}`}
        </Text>
        <FindingBadges severity={action.severity}>
          <DueBadge action={action} calendar={calendar} />
          {isReadyToVerify(action) && <Badge {...statusBadgeOf(action)} />}
          <SyncMark compact record={action} />
        </FindingBadges>
      </View>
      {isCheckbox && (
        <Icon
          name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
          color={isTicked ? 'primary' : 'muted'}
          size={26}
        />
      )}
    </Card>
  );
});

const OUTLINE = 2;

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: OUTLINE,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.primary },
  noPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  place: { marginBottom: SPACE.xs },
}));
