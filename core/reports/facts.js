import { tzName } from '@date-fns/tz';
import { dateIn, formatLongDate, formatMoment, formatTime } from '../dates.js';
import { formatScore } from '../inspections/score.js';
import { shortened } from '../words.js';

const FOOTER_SITE_LENGTH = 45;

export const footerSiteOf = ({ siteName }) => shortened(siteName, FOOTER_SITE_LENGTH);

/** @typedef {{ label: string, value: string, tone?: string }} Fact */

function locationOf({ lat, lng, locationSource, locationAccuracy }) {
  if (lat === null) return { value: 'Location not captured', tone: 'warning' };

  const position = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  if (locationSource === 'manual') return { value: `${position} (Entered manually)` };
  return { value: locationAccuracy === null ? position : `${position} (±${locationAccuracy} m)` };
}

const zoneAt = (moment, timeZone) => tzName(timeZone, new Date(moment), 'short');

/** `January 7, 2027 at 10:24 AM PST` */
export const formatSigningTime = (moment, timeZone) =>
  `${formatMoment(moment, "MMMM d, yyyy 'at' h:mm a", timeZone)} ${zoneAt(moment, timeZone)}`;

function timeOf({ startedAt, completedAt }, timeZone) {
  const moments = completedAt > startedAt ? [startedAt, completedAt] : [startedAt];
  const end = moments.at(-1);
  const isOneDay = dateIn(startedAt, timeZone) === dateIn(end, timeZone);
  const times = moments.map((moment) =>
    isOneDay ? formatTime(moment, timeZone) : formatMoment(moment, 'MMM d, h:mm a', timeZone),
  );
  return `${[...new Set(times)].join(' to ')} ${zoneAt(end, timeZone)}`;
}

function comparisonWith({ startedAt, score }, findings, timeZone) {
  const date = formatLongDate(dateIn(startedAt, timeZone));
  const repeats = findings.filter(({ isRepeat }) => isRepeat).length;
  return [
    { label: 'Last visit', value: score === null ? date : `${date}, scored ${formatScore(score)}` },
    { label: 'Repeats', value: repeats === 0 ? 'None' : `${repeats} of ${findings.length}` },
  ];
}

/** @returns {Fact[]} Who, where and when. They are printed two to a row. */
export const factsOf = ({ inspection, findings, previousVisit, timeZone }) => [
  { label: 'Site', value: inspection.siteName },
  { label: 'Inspector', value: inspection.inspectorName },
  { label: 'Client', value: inspection.client || '—' },
  { label: 'Site contact', value: inspection.contactName || '—' },
  { label: 'Location', ...locationOf(inspection) },
  { label: 'Time', value: timeOf(inspection, timeZone) },
  ...(previousVisit ? comparisonWith(previousVisit, findings, timeZone) : []),
];
