import { deburr } from 'es-toolkit';

const fold = (text) => deburr(text).toLowerCase();

/** Whether every word of `search` is somewhere in `texts`, whatever its case and accents. */
export function matchesSearch(search, ...texts) {
  const haystack = fold(texts.join(' '));
  return fold(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
