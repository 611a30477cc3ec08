const MEGABYTE = 1024 * 1024;

/** What no plan may exceed. Past these the answer is a quick, clear refusal. */
export const BOUNDS = {
  pushRecords: 500,
  pushBytes: 2 * MEGABYTE,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 64_000_000,
  checklistBytes: 2 * MEGABYTE,
  checklistRows: 5000,
  lineLength: 300,
  noteLength: 10_000,
  drawingLength: 100_000,
  observations: 2000,
  photos: 2000,
  recipients: 20,
  mailBytes: 10_000_000,
};
