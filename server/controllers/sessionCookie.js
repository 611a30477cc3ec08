import { SESSION_MS } from '../logic/sessions.js';

const NAME = 'toeboard_session';

const optionsFor = ({ config }) => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: config.publicUrl.startsWith('https:'),
  path: '/api/auth',
});

export function refreshTokenOf({ body, req }) {
  const token = body.refreshToken ?? req.cookies[NAME];
  return typeof token === 'string' ? token : '';
}

/** Moves the refresh token from the reply into a cookie, where no script can read it. */
export function keepInCookie({ services, res }, { refreshToken, ...session }) {
  res.cookie(NAME, refreshToken, { ...optionsFor(services), maxAge: SESSION_MS });
  return session;
}

export function clearSessionCookie({ services, res }) {
  res.clearCookie(NAME, optionsFor(services));
}
