import { createHash, createHmac, randomBytes } from 'node:crypto';

export const sha256Of = (data) => createHash('sha256').update(data).digest('hex');

/** Too long to guess, so its plain SHA-256 is safe to store. It can stand in a URL. */
export const newToken = () => randomBytes(32).toString('base64url');

/** The HMAC-SHA-256 of `message` under AUTH_SECRET, in hex. Each use prefixes its own purpose. */
export const signMessage = ({ authSecret }, message) =>
  createHmac('sha256', authSecret).update(message).digest('hex');

/** Compares digests, so that the time taken does not reveal a matching prefix. */
export const isSameSecret = (actual, expected) => sha256Of(actual) === sha256Of(expected);

/** A code short enough to type is keyed, so that a copy of the database cannot reveal it. */
export const hashCode = (config, code) =>
  signMessage(config, `code:${code.replace(/[\s-]/g, '').toUpperCase()}`);
