import { View } from 'react-native';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { IconButton } from '../ui/IconButton.js';

const ZoomButton = (props) => (
  <IconButton {...props} color="onViewfinder" disabled={!props.onPress} />
);

/** Zoom for one gloved hand, which cannot pinch. A button with no handler is at its limit. */
export function ZoomButtons({ onZoomIn, onZoomOut }) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <ZoomButton icon="add" label="Zoom in" onPress={onZoomIn} />
      <ZoomButton icon="remove" label="Zoom out" onPress={onZoomOut} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  buttons: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
