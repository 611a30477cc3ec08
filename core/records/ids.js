import { createUuidV5Generator, deriveUuidV5 } from '../uuid/v5.js';

// Where there can be only one of a record, its id is derived, so that two devices agree on it.

/** @type {(inspectionId: string) => (itemId: string) => string} For one inspection's answers. */
export const responseIdsIn = createUuidV5Generator;

export const responseIdFor = (inspectionId, itemId) => responseIdsIn(inspectionId)(itemId);

export const signatureIdFor = (inspectionId, role) =>
  deriveUuidV5(`signature ${role}`, inspectionId);

export const actionIdFor = (observationId) => deriveUuidV5('action', observationId);

/** For a history entry that the server writes, so that one cause never makes two. */
export const eventIdFor = (actionId, cause) => deriveUuidV5(cause, actionId);
