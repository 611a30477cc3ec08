import { sealOf, validSignatures } from '@toeboard/core/inspections/seal.js';

/** Whether an edit would void a signature. */
export const isSigned = (content) =>
  content.signatures.length > 0 &&
  Object.values(validSignatures(content.signatures, sealOf(content))).some(Boolean);
