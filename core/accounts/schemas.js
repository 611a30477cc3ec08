import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { email, id, line, orEmpty, required } from '../fields.js';

export const ROLES = { inspector: 'Inspector', admin: 'Admin' };
export const GROUP_KINDS = { user: 'User group', company: 'Company group' };
export const MIN_PASSWORD_LENGTH = 8;

const MAX_SECRET_LENGTH = 200;
const MAX_GROUPS = 1000;

function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    // Intl also takes an offset such as +05:00, which PostgreSQL reads with the opposite sign.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

const secret = (message) =>
  z.string(message).max(MAX_SECRET_LENGTH, `Use at most ${MAX_SECRET_LENGTH} characters`);
const knownPassword = (message) => secret(message).min(1, message);
const newPassword = secret('Choose a password').min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
const code = required(line(MAX_SECRET_LENGTH), 'Enter the code from the email');
const personName = required(line(), 'Enter your name');
const companyName = required(line(), 'Enter your company’s name');
const groupName = required(line(), 'Enter a name for the group');
const groupKind = z.enum(Object.keys(GROUP_KINDS), 'Choose a kind of group');
const timeZone = z.string('Choose a time zone').refine(isTimeZone, 'Choose a time zone');
const role = z.enum(Object.keys(ROLES), 'Choose a role');
const groupIds = z.array(id(), 'Choose the groups').max(MAX_GROUPS).overwrite(uniq);

export const signUpSchema = z.object({
  companyName,
  name: personName,
  email: email(),
  password: newPassword,
  timeZone: orEmpty(timeZone, 'UTC'),
});

export const passwordSignInSchema = z.object({
  email: email(),
  password: knownPassword('Enter your password'),
});

export const codeSignInSchema = z.object({ email: email(), code });

/** Either way of signing in. */
export const signInSchema = passwordSignInSchema
  .extend({ code })
  .partial({ password: true, code: true })
  .refine((input) => input.password ?? input.code, {
    path: ['password'],
    error: 'Enter your password',
  });

export const codeRequestSchema = z.object({
  email: email(),
  purpose: z.enum(['signin', 'reset']).default('signin'),
});

export const resetPasswordSchema = codeSignInSchema.extend({ password: newPassword });

export const invitationSchema = z.object({
  email: email(),
  role: role.default('inspector'),
  groupIds: groupIds.default([]),
});

export const acceptInvitationSchema = resetPasswordSchema.extend({ name: personName });

export const profileSchema = z.object({ name: personName });

export const changePasswordSchema = z.object({
  currentPassword: knownPassword('Enter your current password'),
  password: newPassword,
});

export const userChangeSchema = z.object({ role, groupIds, active: z.boolean() }).partial();

export const groupSchema = z.object({ name: groupName, kind: groupKind.default('user') });

export const groupChangeSchema = z.object({ name: groupName, kind: groupKind }).partial();

export const companySchema = z.object({ name: companyName, timeZone });
