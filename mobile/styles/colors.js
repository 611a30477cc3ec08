import { DARK_PALETTE, PALETTE } from '@toeboard/core/brand/palette.js';

// A signature is drawn on paper and a photo is seen on black, whatever the theme.
const IN_BOTH_THEMES = {
  accent: PALETTE.accent,
  paper: PALETTE.card,
  ink: PALETTE.text,
  viewfinder: '#000000',
  onViewfinder: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...PALETTE,
  ...IN_BOTH_THEMES,
  onTone: PALETTE.card,
  track: '#E2E7ED',
  selectedSegment: PALETTE.card,
  scrim: 'rgba(15, 22, 32, 0.6)',
  shadow: 'rgba(31, 45, 61, 0.1)',
};

export const DARK_COLORS = {
  ...IN_BOTH_THEMES,
  ...DARK_PALETTE,
  onTone: '#0F1620',
  track: '#2F3D4F',
  selectedSegment: '#4C5E76',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};
