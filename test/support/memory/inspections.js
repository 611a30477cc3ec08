import { checkArchivable } from '@toeboard/core/inspections/archive.js';
import { looseName, getSiteKey } from '@toeboard/core/inspections/sites.js';
import { parseInput } from '@toeboard/core/problems.js';
import { openedInspection, pushSchema, toWire } from '@toeboard/core/sync/wire.js';

const matches = (inspection, { search = '', status, archived }) =>
  getSiteKey(inspection).includes(looseName(search)) &&
  (!status || inspection.status === status) &&
  (archived === undefined || String(archived) === String(inspection.archivedAt !== null));

/** @param {import('./store.js').RecordStore} store */
export function inspectionRoutes(store) {
  function archive({ user, params: { id } }, archivedAt) {
    checkArchivable(store.content(user, id).inspection);
    return toWire(store.write(id, [{ type: 'inspection', id, archivedAt }]).inspection);
  }

  return {
    'POST /sync': ({ user, body }) => store.push(user, parseInput(pushSchema, body)),
    'GET /sync': ({ user, query }) => store.pull(user, query.since),
    'DELETE /conflicts/{id}': ({ user, params }) => store.dismiss(user, params.id),
    'GET /inspections': ({ user, query }) => ({
      inspections: store
        .contents(user)
        .map(({ inspection }) => toWire(inspection))
        .filter((inspection) => matches(inspection, query)),
      next: null,
    }),
    'GET /inspections/{id}': ({ user, params }) => openedInspection(store.content(user, params.id)),
    'PUT /inspections/{id}/archive': (request) => archive(request, store.now().toISOString()),
    'DELETE /inspections/{id}/archive': (request) => archive(request, null),
  };
}
