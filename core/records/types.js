import { keepClosure } from '../actions/closure.js';
import { actionEventSchema, correctiveActionSchema } from '../actions/schemas.js';
import {
  inspectionSchema,
  itemResponseSchema,
  observationSchema,
  photoSchema,
  signatureSchema,
} from './schemas.js';

/**
 * @typedef {object} RecordType
 * @property {string} label What a person calls one.
 * @property {import('zod').ZodObject} schema The fields that a client sends.
 * @property {{ type: string, key: string }} [parent]
 * @property {string[]} fixed Fields that never change once stored.
 * @property {string} [madeAt] The field that says when it was made.
 * @property {boolean} [outlivesSubmission] It can still be written once the report is submitted.
 * @property {boolean} [appendOnly]
 * @property {(winner: object, loser: object) => object} [reconcile] What a loser still imposes.
 */

const OF_INSPECTION = { type: 'inspection', key: 'inspectionId' };
const OF_OBSERVATION = { type: 'observation', key: 'observationId' };

/**
 * Every synced record type, parents first. Validation, the device's queue and the server's merge
 * all work from this description.
 * @type {Record<string, RecordType>}
 */
export const RECORD_TYPES = {
  inspection: {
    label: 'Inspection',
    schema: inspectionSchema,
    fixed: ['groupId', 'checklistId'],
    madeAt: 'startedAt',
  },
  itemResponse: {
    label: 'Answer',
    schema: itemResponseSchema,
    parent: OF_INSPECTION,
    fixed: ['inspectionId', 'itemId'],
  },
  observation: {
    label: 'Observation',
    schema: observationSchema,
    parent: OF_INSPECTION,
    fixed: ['inspectionId'],
    madeAt: 'createdAt',
  },
  photo: {
    label: 'Photo',
    schema: photoSchema,
    parent: OF_OBSERVATION,
    fixed: ['observationId'],
    madeAt: 'createdAt',
  },
  signature: {
    label: 'Signature',
    schema: signatureSchema,
    parent: OF_INSPECTION,
    fixed: ['inspectionId', 'role'],
    madeAt: 'signedAt',
  },
  correctiveAction: {
    label: 'Corrective action',
    schema: correctiveActionSchema,
    parent: OF_OBSERVATION,
    fixed: ['observationId'],
    outlivesSubmission: true,
    reconcile: keepClosure,
  },
  actionEvent: {
    label: 'History entry',
    schema: actionEventSchema,
    parent: { type: 'correctiveAction', key: 'actionId' },
    fixed: ['actionId'],
    madeAt: 'createdAt',
    outlivesSubmission: true,
    appendOnly: true,
  },
};

/** The id of a record's parent, or null for an inspection. */
export function parentIdOf(record) {
  const { parent } = RECORD_TYPES[record.type];
  return parent ? record[parent.key] : null;
}
