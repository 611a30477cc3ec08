import {
  codeRequestSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@toeboard/core/accounts/schemas.js';
import { z } from 'zod';
import { signUp } from '../logic/accounts.js';
import { closeSession, refreshSession } from '../logic/sessions.js';
import { resetPassword, signIn } from '../logic/signIn.js';
import { requestCode } from '../logic/signInCodes.js';
import { clearSessionCookie, keepInCookie, refreshTokenOf } from './sessionCookie.js';

const cookieChoice = { useCookie: z.boolean().optional() };
const tokenSchema = z.object({ refreshToken: z.string().nullish() });

/** A route that answers with a session: its refresh token in the body or, if asked, in a cookie. */
export const sessionRoute = ({
  body,
  open,
  wantsCookie = (input) => input.useCookie,
  ...route
}) => ({
  ...route,
  method: 'post',
  access: 'public',
  body: body.safeExtend(cookieChoice),
  async handle(request) {
    const session = await open(request);
    return wantsCookie(request.body) ? keepInCookie(request, session) : session;
  },
});

export const AUTH_ROUTES = [
  sessionRoute({
    path: '/auth/signup',
    summary: 'Create a company and its admin',
    body: signUpSchema,
    open: ({ services, body, req }) => signUp(services, body, req.ip),
  }),
  sessionRoute({
    path: '/auth/signin',
    summary: 'Sign in with a password or an emailed code',
    body: signInSchema,
    open: ({ services, body }) => signIn(services, body),
  }),
  sessionRoute({
    path: '/auth/refresh',
    summary: 'Get a new access token',
    body: tokenSchema,
    // A token that came in the cookie never goes out in a body.
    wantsCookie: ({ useCookie, refreshToken }) => useCookie || !refreshToken,
    open: (request) => refreshSession(request.services, refreshTokenOf(request)),
  }),
  sessionRoute({
    path: '/auth/reset',
    summary: 'Choose a new password with an emailed code, and sign out every other device',
    body: resetPasswordSchema,
    open: ({ services, body }) => resetPassword(services, body),
  }),
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a code for signing in or for resetting the password',
    access: 'public',
    body: codeRequestSchema,
    handle: ({ services, body }) => requestCode(services, body),
  },
  {
    method: 'post',
    path: '/auth/signout',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: tokenSchema,
    async handle(request) {
      await closeSession(request.services, refreshTokenOf(request));
      clearSessionCookie(request);
    },
  },
];
