import { sumBy } from 'es-toolkit';

const CHARACTERS_PER_LINE = 80;
const MAX_UNSPLIT_LINES = 20;
const MAX_UNSPLIT_PHOTOS = 6;

const estimateLineCount = (text) =>
  sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)));

/**
 * Whether a finding's text and photos are kept together on one page, in the PDF and in Word.
 * @param {import('./findings.js').ReportFinding} finding
 */
export const fitsOnePage = ({ details, photos }) =>
  sumBy(details, ({ text }) => estimateLineCount(text)) <= MAX_UNSPLIT_LINES &&
  photos.length <= MAX_UNSPLIT_PHOTOS;
