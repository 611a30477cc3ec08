export const formatCount = (count) => count.toLocaleString('en-US');

/** `1 finding`, `2,000 findings` */
export const counted = (count, singular, plural = `${singular}s`) =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`;

/** At most `length` characters of a text, ending in an ellipsis if it was cut. */
export function shortened(text, length) {
  const characters = [...text];
  if (characters.length <= length) return text;
  return `${characters
    .slice(0, length - 1)
    .join('')
    .trimEnd()}…`;
}
