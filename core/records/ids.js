import { deriveUuidV5 } from '../uuid/v5.js';

// Where there can be only one of a record, its id is derived, so that two devices agree on it.

export const deriveResponseId = (inspectionId, itemId) => deriveUuidV5(itemId, inspectionId);

export const deriveSignatureId = (inspectionId, role) =>
  deriveUuidV5(`signature ${role}`, inspectionId);

export const deriveActionId = (observationId) => deriveUuidV5('action', observationId);

/** For a history entry that the server writes, so that one cause never makes two. */
export const deriveEventId = (actionId, cause) => deriveUuidV5(cause, actionId);
