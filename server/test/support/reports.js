import { randomUUID } from 'node:crypto';
import { aSignedInspection } from '@toeboard/core/test/support/signedInspection.js';
import { chunk } from 'es-toolkit';
import { push } from './sync.js';

/** An address that no other test mails to. */
export const anAddress = (name = 'reader') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** Uploads an image, and gives the fields of a photo that shows it. */
export async function uploadPhoto(user, bytes, fields) {
  const { sha256 } = await user.ok.upload('/media', bytes);
  return { sha256, ...fields };
}

/** Stores `aSignedInspection` in the admin's first group, with a site contact of its own. */
export async function storeSigned(admin, checklist, options) {
  const signed = aSignedInspection(checklist, {
    groupId: admin.group.id,
    contactEmail: anAddress('contact'),
    ...options,
  });
  for (const batch of chunk(signed.records, 500)) await push(admin, batch);
  return signed;
}

/** The body of a full submission, as PDF, to the site contact. */
export const aSend = ({ inspection, contentHash }, fields) => ({
  id: randomUUID(),
  kind: 'full',
  format: 'pdf',
  recipients: [inspection.contactEmail],
  contentHash,
  ...fields,
});

/** @param {object} client A test user for a request to `expect` on, or their `.ok` for the body. */
export const submit = (client, signed, fields) =>
  client.post(`/inspections/${signed.inspection.id}/submit`, aSend(signed, fields));
