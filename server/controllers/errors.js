import { Problem } from '@toeboard/core/problems.js';
import { isOutage } from '../data/database.js';

/** What to tell the caller about an error. Nothing of an unforeseen one is passed on. */
export function toProblem(error) {
  if (error instanceof Problem) return error;
  if (isOutage(error)) return new Problem('unavailable');
  // Express and its middleware give a status to the faults that are the caller's.
  if (error instanceof URIError || error.status === 404) return new Problem('not_found');
  if (error.status === 413) return new Problem('too_large');
  return new Problem(error.status < 500 ? 'invalid' : 'internal');
}

export function notFound() {
  throw new Problem('not_found');
}

export const answerErrors = (log) => (err, req, res, _next) => {
  const problem = toProblem(err);
  if (problem.status >= 500) log.error({ err, route: req.route?.path }, 'A request failed');
  // Cutting the connection is the only way left to say that a download is not whole.
  if (res.headersSent) return res.destroy();

  if (problem.details.retryAfter) res.set('Retry-After', problem.details.retryAfter);
  res.removeHeader('Content-Disposition');
  return res.status(problem.status).type('json').json({ error: problem });
};
