import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useShutter } from '../../hooks/useShutter.js';
import { layout } from '../../styles/layout.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';
import { Touchable } from '../ui/Touchable.js';
import { LiveCamera } from './LiveCamera';
import { ZoomButtons } from './ZoomButtons.js';

// As shares of the lens's own range, whose far end is too coarse to be evidence.
const ZOOM_STOPS = [0, 0.2, 0.3, 0.4];

/** The live camera. It stays open for as many shots as wanted; `children` are its photo strip. */
export function Viewfinder({ onPicture, onDone, children }) {
  const styles = useStyles();
  const cameraRef = useRef(null);
  const stripRef = useRef(null);
  const { state, attempt, events, take, restart } = useShutter(cameraRef, onPicture);
  const [isLit, setIsLit] = useState(false);
  const [stop, setStop] = useState(0);

  if (state === 'unavailable') {
    return (
      <EmptyState
        icon="camera-outline"
        title="The camera didn't start"
        message="Close any other app that is using it, or go back and choose from the gallery."
        action={{ title: 'Try again', onPress: restart }}
      />
    );
  }

  return (
    <View style={styles.viewfinder}>
      <View style={layout.fill}>
        <LiveCamera
          key={attempt}
          ref={cameraRef}
          {...events}
          facing="back"
          enableTorch={isLit}
          zoom={ZOOM_STOPS[stop]}
          responsiveOrientationWhenOrientationLocked
          style={layout.fill}
        />
        <ZoomButtons
          onZoomIn={stop < ZOOM_STOPS.length - 1 ? () => setStop(stop + 1) : null}
          onZoomOut={stop > 0 ? () => setStop(stop - 1) : null}
        />
        <ScrollView
          horizontal
          ref={stripRef}
          onContentSizeChange={() => stripRef.current?.scrollToEnd()}
          contentContainerStyle={styles.photos}
          style={styles.strip}
        >
          {children}
        </ScrollView>
      </View>
      <Row gap="xl" style={[layout.readable, styles.controls]}>
        <View style={layout.fill}>
          <IconButton
            icon={isLit ? 'flashlight' : 'flashlight-outline'}
            label={isLit ? 'Turn the light off' : 'Turn the light on'}
            color={isLit ? 'accent' : 'onViewfinder'}
            size={28}
            onPress={() => setIsLit(!isLit)}
          />
        </View>
        <Touchable
          aria-label="Take photo"
          disabled={state !== 'ready'}
          onPress={take}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={layout.fill}>
          <Button title="Done" disabled={state === 'taking'} onPress={onDone} style={styles.done} />
        </View>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  viewfinder: { flex: 1, backgroundColor: colors.viewfinder },
  strip: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  photos: { gap: SPACE.sm, padding: SPACE.md },
  controls: { padding: SPACE.lg },
  shutterRing: {
    padding: SPACE.xs,
    borderWidth: 3,
    borderColor: colors.onViewfinder,
    borderRadius: RADIUS.pill,
  },
  shutter: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onViewfinder,
  },
  done: { alignSelf: 'flex-end', width: '100%', maxWidth: 140 },
}));
