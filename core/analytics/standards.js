import { looseName } from '../inspections/sites.js';

const PARAGRAPHS = /(?:\(\w+\) ?)+$/;

/**
 * What an item's deficiencies are counted under: `1926.501` for `1926.501(b)(1)`, as in OSHA's own
 * list of the most cited standards. A company's own rule, with no code, counts under its section.
 */
export const standardOf = ({ standardCode, section }) =>
  standardCode.replace(PARAGRAPHS, '').trim() || section;

/** Equal for `29 CFR § 1926.501` and `29 CFR 1926.501`, since each company has its own spelling. */
export const standardKeyOf = (standard) => looseName(standard).replaceAll('§', '');

/** @param {string} standard A whole standard, or the code of one of its paragraphs. */
export const citesStandard = (item, standard) =>
  [item.standardCode, standardOf(item)].map(standardKeyOf).includes(standardKeyOf(standard));

/** `1926.501 Fall protection` */
export const describeStandard = ({ standard, section }) =>
  standard === section ? section : `${standard.replace(/^29 CFR /, '')} ${section}`;
