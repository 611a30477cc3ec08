import { Problem } from '../problems.js';

const REFUSALS = {
  submitted: ['locked'],
  completed: ['locked', 'A completed inspection cannot be deleted. Reopen it first.'],
  append_only: ['locked', "An action's history cannot be changed."],
  deleted: ['not_found', 'What this belongs to has been deleted.'],
  out_of_reach: ['not_found', "This belongs to an inspection that you don't have access to."],
};

/**
 * Why sound work is not taken. The `reason` travels with the error.
 * @param {keyof typeof REFUSALS} reason
 * @param {string} [message] A more exact sentence.
 */
export function refusal(reason, message) {
  const [code, standardMessage] = REFUSALS[reason];
  return new Problem(code, { reason, message: message ?? standardMessage });
}
