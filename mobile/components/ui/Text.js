import { mapValues } from 'es-toolkit';
import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { themedStyles } from '../../styles/theme.js';
import { TYPE } from '../../styles/type.js';

const HEADINGS = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
};

/** @param {{ variant?: keyof typeof TYPE, color?: string }} props `color` is a key of the theme. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...props
}) {
  const inks = useInks();
  return (
    <NativeText
      {...HEADINGS[variant]}
      {...props}
      style={[styles.text, styles[variant], inks[color], center && styles.center, style]}
    />
  );
});

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});

const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));
