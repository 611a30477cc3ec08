import { randomUUID } from 'node:crypto';
import { assembleInspection } from '../../inspections/content.js';
import { sealOf } from '../../inspections/seal.js';
import { deriveActionId, deriveResponseId, deriveSignatureId } from '../../records/ids.js';
import { parseRecord } from '../../records/parse.js';

// Builders of whole, valid records as a device sends them. `fields` are laid on last and are not
// checked, so a test can also build a bad record.

/** When built records were made: before any test's clock. */
export const MADE_AT = '2024-01-08T15:00:00.000Z';

export const minutesAfter = (time, minutes) =>
  new Date(Date.parse(time) + minutes * 60_000).toISOString();

const build = (type, defaults, fields) => ({
  ...parseRecord({ type, id: randomUUID(), updatedAt: MADE_AT, ...defaults }),
  ...fields,
});

/** A checklist with one item for each weight. */
export function aChecklist(weights = [2, 2], fields = {}) {
  const id = fields.id ?? randomUUID();
  const items = weights.map((weight, index) => ({
    id: randomUUID(),
    checklistId: id,
    section: 'Fall protection',
    question: `Is edge ${index + 1} guarded?`,
    standardCode: `29 CFR 1926.${501 + index}`,
    standardUrl: `https://www.ecfr.gov/current/title-29/section-1926.${501 + index}`,
    weight,
    recommendation: 'Install a guardrail.',
    order: index + 1,
  }));
  const about = {
    seriesId: id,
    companyId: null,
    title: 'Edges',
    sector: 'Construction',
    version: 1,
  };
  return { id, ...about, isCustom: false, itemCount: items.length, items, ...fields };
}

export const anInspection = (fields) =>
  build(
    'inspection',
    {
      groupId: randomUUID(),
      checklistId: randomUUID(),
      siteName: 'Riverside Tower',
      client: 'Sample Builders',
      contactName: 'Sample Contact',
      contactEmail: 'contact@example.com',
      startedAt: MADE_AT,
    },
    fields,
  );

export const anAnswer = (inspection, item, result = 'compliant', fields = {}) =>
  build(
    'itemResponse',
    {
      id: deriveResponseId(inspection.id, item.id),
      inspectionId: inspection.id,
      itemId: item.id,
      result: 'compliant',
    },
    { result, ...fields },
  );

export const anObservation = (inspection, fields) =>
  build(
    'observation',
    {
      inspectionId: inspection.id,
      notes: 'No guardrail on the east edge.',
      severity: 3,
      recommendation: 'Install a guardrail.',
      createdAt: MADE_AT,
    },
    fields,
  );

export const aPhoto = (observation, fields) =>
  build(
    'photo',
    { observationId: observation.id, sha256: 'a'.repeat(64), createdAt: MADE_AT },
    fields,
  );

/** An inspection's records, put together as the server would read them. */
export const contentOf = (records) => assembleInspection(records.map(parseRecord));

/** A signature that is valid for `records`: an inspection and all that is under it. */
export function aSignature(records, { role = 'inspector', ...fields } = {}) {
  const content = contentOf(records);
  return build(
    'signature',
    {
      id: deriveSignatureId(content.inspection.id, role),
      inspectionId: content.inspection.id,
      role,
      signerName: role === 'inspector' ? 'Sample Inspector' : 'Sample Contact',
      svgPath: 'M40 140 L120 50 L180 150 L260 70 L420 120',
      signedAt: MADE_AT,
      contentHash: sealOf(content),
    },
    fields,
  );
}

export const anAction = (observation, fields) =>
  build(
    'correctiveAction',
    {
      id: deriveActionId(observation.id),
      observationId: observation.id,
      title: 'Install a guardrail.',
      dueDate: '2024-01-09',
    },
    fields,
  );

export const anEvent = (action, fields) =>
  build(
    'actionEvent',
    { actionId: action.id, kind: 'comment', text: 'Rails are on order.', createdAt: MADE_AT },
    fields,
  );

/** The next version of a record, made a minute later by someone who saw this one. */
export const edited = (record, fields) => ({
  ...record,
  baseUpdatedAt: record.updatedAt,
  updatedAt: minutesAfter(record.updatedAt, 1),
  ...fields,
});

export const deleted = (record, fields) => edited(record, { deleted: true, ...fields });
