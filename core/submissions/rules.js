import { contactAddressOf } from '../inspections/contact.js';
import { listFindings } from '../inspections/findings.js';
import { sealOf, validSignatures } from '../inspections/seal.js';
import { isFinished } from '../inspections/status.js';
import { invalidField, Problem } from '../problems.js';
import { isTemplateInPlan, templateRefusal } from '../reports/templates.js';

const NAMED_PHOTOS = 3;

/**
 * The rules of sending that a device can check too, before it queues a send.
 * @param {import('../inspections/content.js').InspectionContent} content
 * @param {object} request Parsed by `submissionSchema`.
 * @param {'free' | 'trial' | 'full'} plan
 * @throws {Problem}
 */
export function checkSubmission(content, { kind, template, contentHash }, plan) {
  const { inspection, signatures } = content;
  if (!isFinished(inspection)) throw new Problem('not_completed');
  if (contentHash !== sealOf(content)) throw new Problem('changed');
  if (!validSignatures(signatures, contentHash).inspector) throw new Problem('signature_required');
  if (kind === 'courtesy' && !inspection.contactEmail) {
    throw invalidField('contactEmail', "Add the site contact's email to send a courtesy copy.");
  }
  if (!isTemplateInPlan(template, plan)) throw templateRefusal(template);
}

/** `photo 2 of finding 1 (Fall protection)`, for each photo that `isMissing`; '' for none. */
export function nameMissingPhotos(content, items, isMissing) {
  const names = listFindings(content, items).flatMap(({ number, item, photos }) => {
    const finding = item ? `finding ${number} (${item.section})` : `finding ${number}`;
    return photos.flatMap((photo, index) =>
      isMissing(photo) ? [`photo ${index + 1} of ${finding}`] : [],
    );
  });
  const others = names.length - NAMED_PHOTOS;
  return names.slice(0, NAMED_PHOTOS).join(', ') + (others > 0 ? ` and ${others} more` : '');
}

/** @throws {Problem} `photos_pending`, naming the photos that the server does not have. */
export function checkPhotosUploaded(content, items) {
  const isMissing = ({ remoteKey }) => !remoteKey;
  const ids = content.photos.filter(isMissing).map(({ id }) => id);
  if (ids.length === 0) return;

  const message = `Not uploaded yet: ${nameMissingPhotos(content, items, isMissing)}.`;
  throw new Problem('photos_pending', { message, ids });
}

export const recipientsOf = ({ kind, recipients }, inspection) =>
  kind === 'courtesy' ? [contactAddressOf(inspection)] : recipients;

/** Only the first full submission changes the inspection: it makes it submitted. */
export const submitsInspection = ({ kind }, { submittedAt }) => kind === 'full' && !submittedAt;

/** A send whose id is known is a retry, unless that id was used for another inspection. */
export function checkReplay(submission, { inspectionId }) {
  if (submission.inspectionId !== inspectionId)
    throw invalidField('id', 'That id is already in use');
}
