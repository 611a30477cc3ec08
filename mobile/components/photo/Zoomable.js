import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { ZoomButtons } from './ZoomButtons.js';

const MAX_SCALE = 8;
const STEP = 2;
const WHOLE = { scale: 1, x: 0, y: 0 };

/** Fills `frame`, and magnifies its content by pinch, double tap or button. A drag moves it. */
export function Zoomable({ frame: { width, height }, children }) {
  const view = useSharedValue(WHOLE);

  function adjust(factor, changeX, changeY) {
    'worklet';
    const { scale: before, x, y } = view.get();
    const scale = clamp(before * factor, 1, MAX_SCALE);
    const inFrame = (offset, side) => {
      const slack = ((scale - 1) * side) / 2;
      return clamp((offset * scale) / before, -slack, slack);
    };
    view.set({ scale, x: inFrame(x + changeX, width), y: inFrame(y + changeY, height) });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(() => adjust(view.get().scale > 1 ? 1 / MAX_SCALE : STEP, 0, 0)),
  );
  const magnified = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.content, magnified]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons onZoomIn={() => adjust(STEP, 0, 0)} onZoomOut={() => adjust(1 / STEP, 0, 0)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
