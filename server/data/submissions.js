import { visibleTo } from './inspections.js';

const DELIVERIES = `(
  select json_agg(
    json_build_object('id', id, 'email', email, 'state', state, 'reason', reason) order by position)
  from deliveries where submission_id = submissions.id
) as deliveries`;

const selectSubmissions = (db) =>
  db('submissions')
    .join('users', 'users.id', 'senderId')
    .select('submissions.*', 'users.name as senderName', db.raw(DELIVERIES));

export const findSubmission = (db, id) => selectSubmissions(db).where('submissions.id', id).first();

export const listSubmissions = (db, inspectionId) =>
  selectSubmissions(db).where({ inspectionId }).orderBy('sentAt', 'desc');

/** Whether the file was sent for an inspection that the user can see. */
export async function isReportFor(db, user, fileKey) {
  const submission = await db('submissions')
    .join('inspections', 'inspections.id', 'inspectionId')
    .modify(visibleTo(user))
    .where({ fileKey })
    .first('submissions.id');
  return Boolean(submission);
}

export async function insertSubmission(trx, submission, deliveries) {
  await trx('submissions').insert(submission);
  await trx('deliveries').insert(
    deliveries.map((delivery, position) => ({
      ...delivery,
      submissionId: submission.id,
      position,
    })),
  );
}

export const findDelivery = (db, id) => db('deliveries').where({ id }).first();

/** @returns {Promise<boolean>} Whether the delivery was still in the state that it was read in. */
export const moveDelivery = async (db, { id, state }, changes) =>
  (await db('deliveries').where({ id, state }).update(changes)) > 0;
