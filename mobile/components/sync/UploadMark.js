import { View } from 'react-native';
import { useUpload } from '../../hooks/usePhotos.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Touchable } from '../ui/Touchable.js';

/** Lies over a thumbnail until its photo is on the server. */
export function UploadMark({ sha256 }) {
  const styles = useStyles();
  const { uploadState, fraction, retry } = useUpload(sha256);

  if (uploadState === 'uploaded') return null;
  if (uploadState === 'failed') {
    return (
      <Touchable aria-label="Retry upload" onPress={retry} style={styles.retry}>
        <Badge tone="danger" icon="refresh" label="Retry" />
      </Touchable>
    );
  }
  if (fraction === null) {
    return (
      <View accessible role="img" aria-label="Waiting to upload" style={styles.plate}>
        <Icon name="cloud-upload-outline" size={16} color="text" />
      </View>
    );
  }
  return (
    <View style={[styles.plate, styles.progress]}>
      <ProgressBar label="Uploading photo" value={fraction} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  retry: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    minHeight: TARGET.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  progress: { left: SPACE.xs },
}));
