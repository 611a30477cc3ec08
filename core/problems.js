const CATALOGUE = {
  unauthorized: [401, 'Please sign in again.'],
  forbidden: [403, 'Only an admin can do that.'],
  plan_required: [403, 'That needs the trial or the full plan.'],
  limit_reached: [403, 'Limit reached'],
  not_found: [404, "That doesn't exist, or you don't have access to it."],
  not_completed: [409, 'Finish the inspection before sending its report.'],
  signature_required: [409, 'Inspector signature required'],
  photos_pending: [409, 'Some photos have not been uploaded yet.'],
  changed: [409, 'The inspection has changed since you last saw it. Review it and try again.'],
  locked: [409, 'This inspection has been submitted and can no longer be changed.'],
  too_large: [413, 'That is too large to accept.'],
  invalid: [422, 'Some of the details are not valid.'],
  invalid_checklist: [422, 'The checklist has errors, so nothing was imported.'],
  rate_limited: [429, 'Too many tries. Wait a few minutes and try again.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'The server cannot do that right now. Please try again.'],
};

export const isProblemCode = (code) => Object.hasOwn(CATALOGUE, code);

/** A refusal with a code for programs and a sentence for people. */
export class Problem extends Error {
  /**
   * @param {keyof typeof CATALOGUE} code
   * @param {{ message?: string } & Record<string, unknown>} [particulars] A more exact sentence,
   *   and any fields that travel with the error, such as `counter`, `rows` or `fields`.
   */
  constructor(code, { message, ...details } = {}) {
    const [status, standardMessage] = CATALOGUE[code];
    super(message ?? standardMessage);
    this.name = 'Problem';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** The `error` object of an API reply. */
  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** An `invalid` problem that a form shows beside one field. */
export const invalidField = (field, message) =>
  new Problem('invalid', { message, fields: { [field]: message } });

/**
 * Parses input with a zod schema.
 * @throws {Problem} `invalid`, with each bad field's message in `fields`.
 */
export function parseInput(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const fields = {};
  for (const issue of parsed.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new Problem('invalid', { message: parsed.error.issues[0].message, fields });
}
