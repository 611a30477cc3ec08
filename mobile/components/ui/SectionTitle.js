import { Text } from './Text.js';

export function SectionTitle({ color = 'muted', ...props }) {
  return <Text {...props} variant="label" color={color} role="heading" aria-level={2} />;
}
