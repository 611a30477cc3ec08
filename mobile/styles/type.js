import { Platform } from 'react-native';

/** The system's font. A phone needs no name for it. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, sans-serif',
});

const type = (fontSize, lineHeight, fontWeight) => ({
  fontFamily: FONT_FAMILY,
  fontSize,
  lineHeight,
  fontWeight,
});

export const TYPE = {
  title: type(26, 32, '700'),
  figure: { ...type(26, 32, '700'), fontVariant: ['tabular-nums'], flexShrink: 0 },
  heading: type(18, 24, '600'),
  subheading: type(17, 22, '600'),
  question: type(17, 23, '500'),
  body: type(16, 22, '400'),
  strong: type(16, 22, '600'),
  label: type(14, 19, '600'),
  detail: type(14, 19, '400'),
  caption: type(12, 16, '400'),
};
