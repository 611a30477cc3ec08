import { parse, v5 as uuidV5 } from 'uuid';

// Where there can be only one of a record, its id is derived, so that two devices agree on it.

/** @returns {(itemId: string) => string} For the many answers of one inspection. */
export function responseIdsIn(inspectionId) {
  const namespace = parse(inspectionId);
  return (itemId) => uuidV5(itemId, namespace);
}

export const responseIdFor = (inspectionId, itemId) => responseIdsIn(inspectionId)(itemId);

export const signatureIdFor = (inspectionId, role) => uuidV5(`signature ${role}`, inspectionId);

export const actionIdFor = (observationId) => uuidV5('action', observationId);

/** For a history entry that the server writes, so that one cause never makes two. */
export const eventIdFor = (actionId, cause) => uuidV5(cause, actionId);
