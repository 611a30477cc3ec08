import { Buffer } from 'node:buffer';
import { hash } from 'node:crypto';

/** The hexadecimal SHA-1 digest of `prefixBytes` followed by `text` as UTF-8. */
export const computeSha1 = (prefixBytes, text) =>
  hash('sha1', Buffer.concat([prefixBytes, Buffer.from(text)]));
