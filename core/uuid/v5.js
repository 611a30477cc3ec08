import { computeSha1 } from '#sha1';
import { hexToBytes } from '@noble/hashes/utils.js';

// A push verifies one UUID per answer. The `uuid` package allocates a native Hash object for each,
// which takes three times as long as Node's one-shot hash.

const VARIANT_DIGITS = '89ab';

/** @returns {(name: string) => string} Derives version 5 UUIDs (RFC 9562) in `namespace`. */
export function createUuidV5Generator(namespace) {
  const namespaceBytes = hexToBytes(namespace.replaceAll('-', ''));
  return (name) => {
    const hex = computeSha1(namespaceBytes, name);
    const variant = VARIANT_DIGITS[parseInt(hex[16], 16) % 4];
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-5${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
  };
}

export const deriveUuidV5 = (name, namespace) => createUuidV5Generator(namespace)(name);
