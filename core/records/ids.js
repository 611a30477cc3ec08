import { v5 as uuidV5 } from 'uuid';

// Where there can be only one of a record, its id is derived, so that two devices agree on it.

export const responseIdFor = (inspectionId, itemId) => uuidV5(itemId, inspectionId);

export const signatureIdFor = (inspectionId, role) => uuidV5(`signature ${role}`, inspectionId);

export const actionIdFor = (observationId) => uuidV5('action', observationId);
