import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotos.js';
import { RADIUS } from '../../styles/scales.js';
import { themedStyles, useTheme } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { MarkedPhoto } from './MarkedPhoto.js';

/** Four of these fit across a phone. */
export const TILE_SIZE = 83;

/**
 * The middle of a photo, square by default. With no `photo` it stands for one that is on its way,
 * and shows the image at `original` meanwhile.
 */
export function Thumbnail({ photo, original, size = TILE_SIZE, width = size, height = size }) {
  const styles = useStyles();
  const colors = useTheme();
  const { data: uri, error } = usePhotoUri(photo?.sha256 ?? null, { small: true });

  function covering(natural) {
    const scale = Math.max(width / natural.width, height / natural.height);
    return { width: natural.width * scale, height: natural.height * scale };
  }

  return (
    <View style={[styles.frame, { width, height }]}>
      {original && (
        <Image
          aria-hidden
          source={{ uri: original }}
          resizeMethod="resize"
          style={[StyleSheet.absoluteFill, styles.original]}
        />
      )}
      {uri && <MarkedPhoto uri={uri} marks={photo.marks} markWidth={1.5} sizeFor={covering} />}
      {!uri && error && <Icon name="cloud-offline-outline" />}
      {!uri && !error && <ActivityIndicator aria-label="Loading photo" color={colors.muted} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.track,
  },
  original: { opacity: 0.6 },
}));
