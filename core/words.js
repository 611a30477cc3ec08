/** `1 finding`, `2,000 findings` */
export const counted = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
