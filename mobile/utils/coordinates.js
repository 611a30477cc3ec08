import { round } from 'es-toolkit';

const DECIMALS = 6;
// Phone keyboards turn a hyphen into other dashes.
const DEGREES = /^([-+−–]?)\s*(\d+(?:[.,]\d*)?|[.,]\d+)\s*°?\s*([a-z]?)$/i;

export const formatCoordinate = (degrees) =>
  degrees === null ? '' : String(round(degrees, DECIMALS));

/**
 * Reads decimal degrees as people type them: `-95.93`, `-95,93` and `95.93 W` are the same.
 * @param {'NS' | 'EW'} hemispheres The positive one first.
 * @returns {number | null} Null for no text, and NaN for text that is no coordinate.
 */
export function parseCoordinate(text, hemispheres) {
  if (text.trim() === '') return null;
  const [, sign, digits, letter] = DEGREES.exec(text.trim().toUpperCase()) ?? [];
  if (!digits || (sign && letter) || !hemispheres.includes(letter)) return NaN;
  const degrees = Number(digits.replace(',', '.'));
  const isNegative = letter ? letter === hemispheres[1] : sign !== '' && sign !== '+';
  return isNegative ? 0 - degrees : degrees;
}

/** An inspection's position fields, from a GPS fix. */
export const positionFromFix = ({ lat, lng, accuracy }) => ({
  lat: round(lat, DECIMALS),
  lng: round(lng, DECIMALS),
  locationSource: 'gps',
  locationAccuracy: accuracy,
});

const placeOf = ({ lat, lng }) => [lat, lng].map(formatCoordinate).join();

/**
 * The position fields for the coordinates in a form. They keep the source of a `known` position
 * that they equal, and otherwise were typed.
 */
export function positionFromForm({ lat, lng }, known) {
  const same = known.find((position) => position && placeOf(position) === placeOf({ lat, lng }));
  return {
    lat,
    lng,
    locationSource: lat === null ? null : (same?.locationSource ?? 'manual'),
    locationAccuracy: same?.locationAccuracy ?? null,
  };
}
