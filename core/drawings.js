/** The box that a signature's path is drawn in. */
export const SIGNATURE_BOX = { width: 600, height: 200 };

/** The box that a photo's marks are drawn in. It is stretched over the upright photo. */
export const MARKS_BOX = { width: 1000, height: 1000 };

/** Whether a path leaves a line: one that only moves the pen is an empty pad. */
export const hasInk = (svgPath) =>
  svgPath.split(/m/i).some((stroke) => stroke.match(/\d*\.?\d+/g)?.length > 2);
