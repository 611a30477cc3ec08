import { Image } from 'react-native';
import mark from '../../assets/mark.png';

export function Mark({ size = 32 }) {
  return <Image source={mark} aria-hidden style={{ width: size, height: size }} />;
}
