import { createHash, createHmac, randomBytes } from 'node:crypto';

export const sha256Of = (data) => createHash('sha256').update(data).digest('hex');

/** Too long to guess, so its plain SHA-256 is safe to store. It can stand in a URL. */
export const newToken = () => randomBytes(32).toString('base64url');

/** A code short enough to type is keyed, so that a copy of the database cannot reveal it. */
export const hashCode = ({ authSecret }, code) =>
  createHmac('sha256', authSecret)
    .update(`code:${code.replace(/[\s-]/g, '').toUpperCase()}`)
    .digest('hex');
