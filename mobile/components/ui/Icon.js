import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme.js';

export const Icon = memo(function Icon({ name, size = 22, color = 'muted' }) {
  const colors = useTheme();
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
});
