import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../../styles/scales.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  size = 24,
  style,
  ...props
}) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TARGET.min,
    height: TARGET.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
