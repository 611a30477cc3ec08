import pino from 'pino';

// Errors carry what caused them: a row's values, a request's body, a mail. None of that is logged.
const describeError = ({ name, code, message, stack, cause }) => ({
  type: name,
  code,
  message,
  stack,
  cause: cause instanceof Error ? describeError(cause) : undefined,
});

// Buffered, so that a busy server does not make a system call for each request's line.
const openStandardOutput = () =>
  pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });

/** JSON lines, on standard output unless a `destination` stream is given. */
export const createLog = (level, destination = openStandardOutput()) =>
  pino({ level, serializers: { err: describeError } }, destination);
