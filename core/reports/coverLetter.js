import { orEmpty, paragraphs } from '../fields.js';

/** What each `{name}` in a cover letter stands for. */
export const PLACEHOLDERS = {
  company: 'Your company',
  client: 'Client',
  site: 'Site name',
  contact: 'Site contact',
  inspector: 'Inspector',
  date: 'Inspection date',
  score: 'Score',
};

const PLACEHOLDER = /\{([^{}\n]*)\}/g;
const KNOWN = Object.keys(PLACEHOLDERS).map((name) => `{${name}}`);

/** The letter of a company that has not written its own. It says only what is true of the visit. */
export function standardLetter({ isScored = true, hasFindings = true } = {}) {
  const score = isScored ? 'The site scored {score} out of 100. ' : '';
  const advice = hasFindings
    ? 'Please deal with the most severe findings first, and close each corrective action by its due date.'
    : 'We recorded no findings on this visit.';
  return [
    'Dear {contact},',
    'Thank you for your time at {site} on {date}. This report sets out what we saw, the standards that apply and what we recommend.',
    score + advice,
    'Sincerely,',
  ].join('\n\n');
}

/** A company's own letter, or '' for the standard one. */
export const coverLetterSchema = orEmpty(
  paragraphs().superRefine((letter, context) => {
    const unknown = letter.match(PLACEHOLDER)?.find((found) => !KNOWN.includes(found));
    if (unknown) context.addIssue(`${unknown} is not a placeholder. Use ${KNOWN.join(' ')}`);
  }),
  '',
);

/**
 * @param {Record<keyof typeof PLACEHOLDERS, string>} values
 * @returns {string[]} The letter's paragraphs.
 */
export const fillLetter = (letter, values) =>
  letter
    .replace(PLACEHOLDER, (found, name) => (KNOWN.includes(found) ? values[name] : found))
    .split(/\n\s*\n/);
