import { compact } from 'es-toolkit';

const NO_BREAK_SPACE = '\u00A0';
// A longer phrase may be wider than its column, where it would break in the middle of a word.
const MAX_NON_BREAKING_LENGTH = 20;

/** Keeps a short `phrase`, such as `4:00 PM`, on one line. */
export const preventLineBreaks = (phrase) =>
  phrase.length <= MAX_NON_BREAKING_LENGTH ? phrase.replaceAll(' ', NO_BREAK_SPACE) : phrase;

/** Joins the non-empty `phrases` with middle dots, so that lines break between phrases. */
export const joinPhrases = (phrases) => compact(phrases).map(preventLineBreaks).join(' · ');
