import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';

export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[{ gap: SPACE[gap] }, grow && layout.fill, style]} />;
}
