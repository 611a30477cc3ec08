import { Problem } from '@toeboard/core/problems.js';

/** No connection, a timeout, or a reply that is not our API's. */
export class OutOfReach extends Error {
  constructor(cause) {
    super("Can't reach the server", { cause });
    this.name = 'OutOfReach';
    this.code = 'unreachable';
  }
}

/** The Problem that a reply's `error` object stands for. */
export const problemFrom = ({ code, ...particulars }) => new Problem(code, particulars);

export const isOutOfReach = (error) => error instanceof OutOfReach;

/** The server judged the request and said no, so asking again would change nothing. */
export const isRefusal = (error) =>
  error instanceof Problem &&
  error.status < 500 &&
  !['unauthorized', 'rate_limited'].includes(error.code);

/** For a promise's `catch`, where a thing that is gone or out of the user's sight is no error. */
export function nullIfNotFound(error) {
  if (error.code !== 'not_found') throw error;
  return null;
}
