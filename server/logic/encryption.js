import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';

const KEY_BYTES = 32;

const deriveKey = ({ authSecret }) =>
  new Uint8Array(hkdfSync('sha256', authSecret, '', 'toeboard:encryption-at-rest', KEY_BYTES));

/** @returns {Promise<string>} A compact JWE, under a key derived from AUTH_SECRET. */
export const encryptText = (config, text) =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config));

/** @returns {Promise<string | null>} Null if `jwe` was encrypted under another AUTH_SECRET. */
export async function decryptText(config, jwe) {
  try {
    const { plaintext } = await compactDecrypt(jwe, deriveKey(config));
    return Buffer.from(plaintext).toString();
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  }
}
