/** Joins functions that each end a subscription or a timer into one that ends them all. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
