import { noop } from 'es-toolkit';
import { createContext, use, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { paywall } from '../../services/paywall.js';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const RISE = { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' };

/** Lets a nested overlay tell its parent that it covers it. */
const SetCoveredContext = createContext(noop);

/**
 * A panel over the dimmed screen, at its foot or `centered`. It closes without an animation,
 * because iOS cannot present a dialog or a picker while another modal is still leaving.
 */
export function Overlay({ label, centered, fullHeight, isPaywall, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SPACE.xl));
  const isPaywallUp = useStore(paywall, Boolean);
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetCoveredContext);

  useEffect(() => {
    setParentCovered(true);
    return () => setParentCovered(false);
  }, [setParentCovered]);

  useEffect(() => {
    const rise = Animated.timing(translateY, RISE);
    rise.start();
    return rise.stop;
  }, [translateY]);

  // iOS cannot present the paywall over a modal that does not hold it, so this one steps aside.
  if (isPaywallUp && !isPaywall) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      // iOS and Android already hide a covered modal from screen readers.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, centered && styles.centered, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            centered ? styles.dialog : { paddingBottom: insets.bottom },
            fullHeight && styles.fullHeight,
            { transform: [{ translateY }] },
          ]}
        >
          <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { pointerEvents: 'box-none', flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flexGrow: 1, maxHeight: 820 },
  dialog: { width: '90%', maxWidth: 480, marginBottom: SPACE.xl, borderRadius: RADIUS.sheet },
}));
