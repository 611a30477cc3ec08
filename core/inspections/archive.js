import { Problem } from '../problems.js';

/** @throws {Problem} Unless the inspection may be archived and brought back. */
export function checkArchivable({ submittedAt }) {
  if (submittedAt) return;
  throw new Problem('not_completed', { message: 'Only a submitted inspection can be archived.' });
}
