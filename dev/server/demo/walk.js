import { randomUUID } from 'node:crypto';
import { correctOnSite, createAction } from '@toeboard/core/actions/edits.js';
import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { sealOf } from '@toeboard/core/inspections/seal.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { deriveResponseId, deriveSignatureId } from '@toeboard/core/records/ids.js';
import { parseRecord } from '@toeboard/core/records/parse.js';
import { subMinutes } from 'date-fns/subMinutes';
import { HAZARDS } from './hazards.js';

const ANSWERED = { draft: 0, in_progress: 41 };
const NOT_ON_SITE = /residential|steep roofs|rail cars/;
const SIGNATURES = {
  inspector:
    'M150 50C70 30 60 90 115 105S120 175 60 150M150 140C170 95 195 100 180 135S215 150 225 110C230 160 250 150 262 112C266 160 290 150 305 120M360 45C345 100 340 140 330 160M365 140C385 95 400 105 398 138S440 110 450 112S450 160 540 105',
  contact:
    'M140 55C80 45 75 85 115 105S115 165 70 150M170 150l2 -2M300 55C220 30 190 170 275 150C310 135 315 100 330 118S310 160 345 130S375 105 378 140C400 140 420 80 425 50C415 120 420 170 500 120M390 90H470',
};

const newRecord = (type, fields, now) =>
  parseRecord({ type, id: randomUUID(), updatedAt: now.toISOString(), ...fields });

function findingRecords({ hazard, item, fate }, inspection, { editor, pictures, random }) {
  const { now, user } = editor;
  const createdAt = subMinutes(now, 20).toISOString();
  const { found, fixed } = pictures[hazard.scene];
  const observation = newRecord(
    'observation',
    {
      inspectionId: inspection.id,
      itemId: item.id,
      notes: hazard.notes,
      severity: random.pick(hazard.severities),
      contributingFactors: hazard.factors,
      recommendation: item.recommendation,
      createdAt,
    },
    now,
  );
  // What the inspector closes on a later visit needs no fix link.
  const byLink = fate !== 'closed' && hazard.action.responsibleEmail;
  const details = { ...hazard.action, responsibleEmail: byLink, assigneeId: user.id };
  return [
    observation,
    newRecord('photo', { observationId: observation.id, sha256: found, createdAt }, now),
    ...(fate === 'correctedOnSite'
      ? correctOnSite({ observation, item }, { sha256s: [fixed] }, editor)
      : createAction({ observation, item }, details, editor)),
  ];
}

function signaturesFor(inspection, contentHash, { user, now }) {
  const signers = { inspector: user.name, contact: inspection.contactName };
  return Object.entries(signers).map(([role, signerName]) => ({
    type: 'signature',
    id: deriveSignatureId(inspection.id, role),
    inspectionId: inspection.id,
    role,
    signerName,
    svgPath: SIGNATURES[role],
    signedAt: now.toISOString(),
    contentHash,
  }));
}

/** All that an inspector's phone holds at the end of a visit. */
export function walkSite(visit, { checklist, groupId, ...context }) {
  const { now } = context.editor;
  const inspection = newRecord(
    'inspection',
    {
      ...visit.site.details,
      groupId,
      checklistId: checklist.id,
      startedAt: subMinutes(now, visit.status === 'draft' ? 120 : 75).toISOString(),
      ...(isFinished(visit) && { status: 'completed', completedAt: now.toISOString() }),
    },
    now,
  );

  const records = [inspection];
  const raised = [];
  for (const item of checklist.items.slice(0, ANSWERED[visit.status])) {
    const hazard = HAZARDS.find(({ code }) => code === item.standardCode);
    const fate = visit.fates[hazard?.scene];
    const otherwise = NOT_ON_SITE.test(item.question) ? 'na' : 'compliant';
    records.push({
      type: 'itemResponse',
      id: deriveResponseId(inspection.id, item.id),
      inspectionId: inspection.id,
      itemId: item.id,
      result: fate ? 'deficient' : otherwise,
    });
    if (!fate) continue;
    const finding = findingRecords({ hazard, item, fate }, inspection, context);
    records.push(...finding);
    raised.push({ hazard, fate, action: finding.find(({ type }) => type === 'correctiveAction') });
  }

  const contentHash = sealOf(assembleInspection(records));
  if (isFinished(visit)) records.push(...signaturesFor(inspection, contentHash, context.editor));
  return { inspection, records, raised, contentHash };
}
