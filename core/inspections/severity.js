export const CRITICAL = 4;

/** `factor` weighs a deficient item in the score; `tone` names its colors in the palette. */
export const SEVERITIES = [
  { level: 1, label: 'Low', tone: 'neutral', factor: 1, daysToFix: 14 },
  { level: 2, label: 'Moderate', tone: 'warning', factor: 1.5, daysToFix: 7 },
  { level: 3, label: 'Serious', tone: 'serious', factor: 2, daysToFix: 1 },
  { level: CRITICAL, label: 'Critical', tone: 'danger', factor: 3, daysToFix: 0 },
];

const NOT_RATED = { ...SEVERITIES[0], level: null, label: 'Not rated' };

/** @param {number | null} level A finding with none yet counts as Low. */
export const severityOf = (level) => SEVERITIES[level - 1] ?? NOT_RATED;
