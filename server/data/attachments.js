import { visibleTo } from './inspections.js';
import { CHILD_TABLES } from './recordTables.js';

const WITH_FILES = CHILD_TABLES.filter(({ fields }) => fields.includes('sha256'));

/** The company's photos and history entries that show this file. */
const attachmentsOf = (db, companyId, sha256) =>
  db.from(
    db
      .unionAll(
        WITH_FILES.map(({ type, name }) =>
          db(name)
            .select(db.raw('?::text as type', [type]), 'id', 'inspectionId', 'remoteKey', 'live')
            .where({ companyId, sha256 }),
        ),
      )
      .as('attachments'),
  );

export const listAwaitingFile = (db, companyId, sha256) =>
  attachmentsOf(db, companyId, sha256).whereNull('remoteKey').select('type', 'id', 'inspectionId');

/** Whether the file is shown in an inspection that the user can see. */
export async function isShownTo(db, user, sha256) {
  const attachment = await attachmentsOf(db, user.companyId, sha256)
    .join('inspections', 'inspections.id', 'attachments.inspectionId')
    .modify(visibleTo(user))
    .where('attachments.live', true)
    .whereNotNull('attachments.remoteKey')
    .first('attachments.id');
  return Boolean(attachment);
}
