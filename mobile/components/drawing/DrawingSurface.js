import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Ink } from './Ink.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function LiveLine({ drawn, current, ...pen }) {
  const animatedProps = useAnimatedProps(() => ({ d: drawn.get() + current.get() || 'M0 0' }));
  return <AnimatedPath {...pen} animatedProps={animatedProps} />;
}

function pointIn(box, size, { x, y }) {
  'worklet';
  const along = (share, length) => Math.round(Math.min(Math.max(share, 0), 1) * length * 10) / 10;
  return `${along(x / size.width, box.width)} ${along(y / size.height, box.height)}`;
}

/**
 * Lets a finger draw over its parent: a signature, or marks on a photo. The line follows on the
 * UI thread, and `onChange` gets the whole path as each stroke ends or is interrupted. Points are
 * kept in `box`, so turning the device changes nothing.
 */
export function DrawingSurface({ label, box, pens, path, onChange }) {
  const size = useSharedValue(box);
  const drawn = useSharedValue(path);
  const current = useSharedValue('');
  useEffect(() => drawn.set(path), [drawn, path]);

  const pen = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => current.set(`M${pointIn(box, size.get(), touch)}`))
    .onUpdate((touch) => current.set(`${current.get()}L${pointIn(box, size.get(), touch)}`))
    .onFinalize(() => {
      const stroke = current.get();
      const isDot = !stroke.includes('L');
      current.set('');
      // A dot may finish a drawing, but a stray touch must not count as one.
      if (!stroke || (isDot && !drawn.get())) return;
      const whole = drawn.get() + stroke + (isDot ? 'h0.1' : '');
      drawn.set(whole);
      scheduleOnRN(onChange, whole);
    });

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={StyleSheet.absoluteFill}
      >
        <Ink box={box} pens={pens} Line={LiveLine} drawn={drawn} current={current} />
      </View>
    </GestureDetector>
  );
}
