/** A field's options, from a table of labels by value. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
