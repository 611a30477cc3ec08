import { sealOf } from '../../inspections/seal.js';
import {
  anAction,
  anAnswer,
  anInspection,
  anObservation,
  aPhoto,
  aSignature,
  contentOf,
  MADE_AT,
  minutesAfter,
} from './records.js';

function findingRecords(inspection, item, { photos = [], action, ...fields }) {
  const observation = anObservation(inspection, { itemId: item.id, ...fields });
  return [
    observation,
    ...photos.map((photo, index) =>
      aPhoto(observation, { createdAt: minutesAfter(MADE_AT, index), ...photo }),
    ),
    ...(action ? [anAction(observation, action)] : []),
  ];
}

/**
 * A completed inspection with every item answered. Its findings take the first items in turn, and
 * the rest are compliant.
 * @param {object} [options] Any others are the inspection's own fields.
 * @param {object[]} [options.findings] Each is an observation's fields, with its `photos` and `action`.
 * @param {('inspector' | 'contact')[]} [options.signers]
 */
export function aSignedInspection(
  { id: checklistId, items },
  { findings = [], signers = ['inspector'], ...fields } = {},
) {
  const completedAt = minutesAfter(fields.startedAt ?? MADE_AT, 72);
  const inspection = anInspection({ checklistId, status: 'completed', completedAt, ...fields });
  const sealed = [
    inspection,
    ...items.map((item, index) =>
      anAnswer(inspection, item, index < findings.length ? 'deficient' : 'compliant'),
    ),
    ...findings.flatMap((finding, index) =>
      findingRecords(inspection, items[index % items.length], finding),
    ),
  ];
  const signatures = signers.map((role) => aSignature(sealed, { role, signedAt: completedAt }));
  return {
    inspection,
    records: [...sealed, ...signatures],
    contentHash: sealOf(contentOf(sealed)),
  };
}
