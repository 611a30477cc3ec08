import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { sortBy } from 'es-toolkit';
import { hasInk } from '../drawings.js';

const coordinate = (degrees) => degrees?.toFixed(6) ?? null;

const rowsOf = (records, fields) =>
  sortBy(records, ['id']).map((record) => fields.map((field) => record[field]));

/**
 * The SHA-256 of what a signer agrees to. Stored signatures name this hash, so the fields and
 * their order here must never change.
 * @param {import('./content.js').InspectionContent} content Of schema-parsed records.
 */
export function sealOf({ inspection, responses, observations, photos }) {
  const agreed = [
    inspection.id,
    inspection.startedAt,
    inspection.siteName,
    inspection.client,
    coordinate(inspection.lat),
    coordinate(inspection.lng),
    inspection.locationSource,
    inspection.locationAccuracy,
    inspection.checklistId,
    rowsOf(responses, ['itemId', 'result']),
    rowsOf(observations, [
      'id',
      'itemId',
      'notes',
      'severity',
      'contributingFactors',
      'recommendation',
      'createdAt',
    ]),
    rowsOf(photos, ['id', 'observationId', 'sha256', 'caption', 'marks']),
  ];
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(agreed))));
}

/**
 * The newest signature of each role that has ink and was given for this very content.
 * @returns {{ inspector: object | null, contact: object | null }}
 */
export function validSignatures(signatures, contentHash) {
  const valid = { inspector: null, contact: null };
  for (const signature of sortBy(signatures, ['signedAt', 'id'])) {
    if (signature.contentHash === contentHash && hasInk(signature.svgPath)) {
      valid[signature.role] = signature;
    }
  }
  return valid;
}

/** `7F3A-91C2-0B44`: the first `digits` of a seal, grouped for reading aloud. */
export const formatSeal = (contentHash, digits = contentHash.length) =>
  contentHash.slice(0, digits).toUpperCase().match(/.{4}/g).join('-');
