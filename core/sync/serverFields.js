import { mapValues } from 'es-toolkit';
import { RECORD_TYPES } from '../records/types.js';

const AT_FIRST = {
  inspection: (user) => ({
    companyId: user.companyId,
    inspectorId: user.id,
    inspectorName: user.name,
    previewCount: 0,
    submittedAt: null,
    archivedAt: null,
    correctedContactEmail: '',
    score: null,
    itemCount: 0,
    answeredCount: 0,
    findingCount: 0,
    criticalCount: 0,
    photoCount: 0,
  }),
  photo: () => ({ remoteKey: null }),
  correctiveAction: () => ({ fixReportedAt: null, closedByName: '' }),
  actionEvent: (user) => ({
    authorId: user.id,
    authorName: user.name,
    viaLink: false,
    remoteKey: null,
  }),
};

const NOBODY = { id: null, name: '' };

/** The fields that only the server writes, as they start out on a record made by `user`. */
export const initialServerFields = (type, user) => AT_FIRST[type]?.(user ?? NOBODY);

/** For each record type, the names of the fields that only the server writes. */
export const SERVER_FIELDS = mapValues(RECORD_TYPES, (_, type) =>
  Object.keys(initialServerFields(type) ?? {}),
);
