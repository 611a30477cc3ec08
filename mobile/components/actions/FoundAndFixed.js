import { fixPhotosOf } from '@toeboard/core/actions/history.js';
import { counted } from '@toeboard/core/words.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useCloseOutPhotos } from '../../hooks/useCloseOutPhotos.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Field } from '../form/Field.js';
import { MenuSheet } from '../modal/MenuSheet.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { ActionPhoto } from './ActionPhoto.js';

const SHAPE = 4 / 3;

/** One side: `cover` opens the viewer, and `children` stand in for a photo when there is none. */
function Side({ label, actionId, cover, count, button, children }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  return (
    <Stack grow gap="xs">
      <Row spread>
        <Text variant="label">{label}</Text>
        {cover && button}
      </Row>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.frame}>
        {cover ? (
          <ActionPhoto
            actionId={actionId}
            photo={cover}
            label={`${label}: ${counted(count, 'photo')}`}
            width={width}
            height={width / SHAPE}
          />
        ) : (
          children
        )}
        {count > 1 && (
          <View style={styles.count}>
            <Badge icon="images-outline" label={String(count)} />
          </View>
        )}
      </View>
    </Stack>
  );
}

function Blank({ icon = 'image-outline', label = 'No photo', onPress }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  const ink = onPress ? 'primary' : 'muted';
  return (
    <Surface onPress={onPress} style={[styles.blank, onPress && styles.inviting]}>
      <Icon name={icon} size={26} color={ink} />
      <Text variant="label" color={ink} center>
        {label}
      </Text>
    </Surface>
  );
}

/** The finding's first photo beside the latest one of its fix. */
export function FoundAndFixed({ action: { id, photos, events } }) {
  const styles = useStyles();
  const menu = useDisclosure();
  const { sources, arrivingCount, error } = useCloseOutPhotos({ id, events });
  const fixed = fixPhotosOf(events).map((sha256) => ({ sha256 }));
  const adding = { icon: 'camera', label: 'Add close-out photo', onPress: menu.open };

  return (
    <Field error={error?.message}>
      <Row top gap="md">
        <Side label="Found" actionId={id} cover={photos[0]} count={photos.length}>
          <Blank />
        </Side>
        <Side
          label="Fixed"
          actionId={id}
          cover={fixed.at(-1)}
          count={fixed.length}
          button={
            <Button
              variant="link"
              icon="add"
              title="Add"
              aria-label={adding.label}
              loading={arrivingCount > 0}
              onPress={menu.open}
              style={styles.another}
            />
          }
        >
          {arrivingCount > 0 ? <Blank label="Adding the photo…" /> : <Blank {...adding} />}
        </Side>
      </Row>
      <MenuSheet visible={menu.visible} title={adding.label} items={sources} onClose={menu.close} />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { aspectRatio: SHAPE },
  count: { position: 'absolute', top: SPACE.xs, left: SPACE.xs, pointerEvents: 'none' },
  // A full-size target that does not make the label's line any taller.
  another: { marginVertical: -SPACE.lg },
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralTint,
  },
  inviting: { backgroundColor: colors.primaryTint },
}));
