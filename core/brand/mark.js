import { PALETTE } from './palette.js';

/** Toeboard's mark: a white guardrail with an amber toeboard. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="14" fill="${PALETTE.primary}"/>
  <path d="M12 17H52M12 30H52M19 17V44M45 17V44" fill="none" stroke="${PALETTE.card}" stroke-width="4.5" stroke-linecap="round"/>
  <rect x="10" y="41" width="44" height="10" rx="2" fill="${PALETTE.accent}"/>
</svg>`;

export const MARK_URL = `data:image/svg+xml,${encodeURIComponent(MARK_SVG)}`;
