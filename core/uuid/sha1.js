import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** The hexadecimal SHA-1 digest of `prefixBytes` followed by `text` as UTF-8. */
export const computeSha1 = (prefixBytes, text) =>
  bytesToHex(sha1(concatBytes(prefixBytes, utf8ToBytes(text))));
