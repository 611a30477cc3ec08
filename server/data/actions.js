import { searchWordsOf, UNASSIGNED } from '@toeboard/core/actions/lists.js';
import { EDITED_FIELDS } from '@toeboard/core/records/content.js';
import { SERVER_FIELDS } from '@toeboard/core/sync/serverFields.js';
import { filterBySite, visibleTo } from './inspections.js';

const NOT_CLOSED = ['open', 'in_progress'];
const OWN_FIELDS = [
  'id',
  'updatedAt',
  ...EDITED_FIELDS.correctiveAction,
  ...SERVER_FIELDS.correctiveAction,
];
const SITE_FIELDS = [
  'siteName',
  'client',
  'siteKey',
  'groupId',
  'checklistId',
  'inspectorId',
  'inspectorName',
];

// The same order as `byUrgency`, and the same filters as `filterActions`, give on the device.
const URGENCY = 'action_urgency(due_date, closed_at)';
const ORDER = `${URGENCY}, -coalesce(severity, 0), actions.id`;
const SEARCHED = `lower(concat_ws(' ', title, responsible_party, notes, site_name, client))`;

const FILTERS = {
  status: (query, status) => query.where('actions.status', status),
  assigneeId: (query, id) => query.where({ assigneeId: id === UNASSIGNED ? null : id }),
  dueFrom: (query, date) => query.where('dueDate', '>=', date),
  dueTo: (query, date) => query.where('dueDate', '<=', date),
  overdue: (query, _, today) =>
    query.whereIn('actions.status', NOT_CLOSED).where('dueDate', '<', today),
  readyToVerify: (query) =>
    query.where('actions.status', 'in_progress').whereNotNull('fixReportedAt'),
  inspectionId: (query, id) => query.where('inspections.id', id),
  site: (query, site) => query.modify(filterBySite(site)),
  search: (query, search) =>
    searchWordsOf(search).forEach((word) => query.whereRaw(`strpos(${SEARCHED}, ?) > 0`, [word])),
};

function matching(db, user, filter, today) {
  const query = db({ actions: 'correctiveActions' })
    .join('inspections', 'inspections.id', 'actions.inspectionId')
    .leftJoin('observations', 'observations.id', 'actions.observationId')
    .where({ 'actions.companyId': user.companyId, 'actions.live': true })
    .modify(visibleTo(user));
  for (const [name, narrow] of Object.entries(FILTERS)) {
    if (filter[name]) narrow(query, filter[name], today);
  }
  return query;
}

const firstPhoto = (db) =>
  db('photos')
    .select('sha256')
    .whereRaw('photos.observation_id = actions.observation_id and photos.live')
    .orderBy(['photos.createdAt', 'photos.id'])
    .limit(1);

/** The user's actions that pass the filter, each with its finding and site, most urgent first. */
export const selectActions = (db, user, filter, today) =>
  matching(db, user, filter, today)
    .select(OWN_FIELDS.map((field) => `actions.${field}`))
    .select(SITE_FIELDS.map((field) => `inspections.${field}`))
    .select('actions.inspectionId', 'itemId', 'severity', 'notes', {
      urgency: db.raw(URGENCY),
      photoSha256: firstPhoto(db),
      assigneeName: db.raw(`coalesce((select name from users where users.id = assignee_id), '')`),
    })
    .orderByRaw(ORDER);

/** Where a row stands in the order, for `beyond`. */
export const placeOf = ({ urgency, severity, id }) => [urgency, -(severity ?? 0), id];

// The first condition follows from the second, but it is the one that the index can use.
export const beyond = (place) => (query) =>
  place && query.whereRaw(`${URGENCY} >= ? and (${ORDER}) > (?, ?, ?)`, [place[0], ...place]);

export const findAction = (db, user, id) =>
  selectActions(db, user, {}).where('actions.id', id).first();

export const countActions = (db, user, filter, today) =>
  matching(db, user, filter, today).groupBy('actions.status').select('actions.status').count();

/** All of a company's actions that are due today or overdue. */
export const listDueActions = (db, companyId, today) =>
  selectActions(db, { companyId, role: 'admin' }, { dueTo: today })
    .select('contactEmail', 'correctedContactEmail')
    .whereIn('actions.status', NOT_CLOSED);
