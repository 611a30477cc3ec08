import { isReadyToVerify, statusBadgeOf } from '@toeboard/core/actions/status.js';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { ownerNameOf } from '../../utils/actionOwners.js';
import { joinPhrases } from '../../utils/lineBreaks.js';
import { FindingBadges } from '../observation/FindingBadges.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { DueBadge } from './DueBadge.js';

/**
 * One action in a list.
 * @param {object} props
 * @param {object} props.action Without a `siteName`, its finding `number` is shown instead.
 * @param {boolean} [props.isTicked] Given only while several are being selected.
 * @param {boolean} [props.isShown] It is the one open in the second pane.
 */
export const ActionCard = memo(function ActionCard({
  action,
  people,
  calendar,
  photoSize,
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
        <Thumbnail photo={{ sha256: action.photoSha256 }} size={photoSize} />
      ) : (
        <View style={[styles.noPhoto, { width: photoSize, height: photoSize }]}>
          <Icon name="construct-outline" size={26} />
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {action.title}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={2} style={styles.subtitle}>
          {joinPhrases([
            action.siteName ?? `Finding ${action.number}`,
            ownerNameOf(action, people),
          ])}
        </Text>
        <FindingBadges severity={action.severity}>
          <DueBadge action={action} calendar={calendar} />
          {isReadyToVerify(action) && <Badge {...statusBadgeOf(action)} />}
          <SyncMark compact record={action} />
        </FindingBadges>
      </View>
      {isCheckbox && (
        <View style={styles.checkbox}>
          <Icon
            name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
            color={isTicked ? 'primary' : 'muted'}
            size={28}
          />
        </View>
      )}
    </Card>
  );
});

const OUTLINE = 2;

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: OUTLINE,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.primary },
  noPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  subtitle: { marginBottom: SPACE.xs },
  // Out of the layout flow, so that starting a selection does not reflow the list.
  checkbox: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
