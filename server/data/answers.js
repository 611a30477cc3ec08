// All of an inspection's answers share one row, which is much quicker to write than a row each.
// Within it, a run of answers left by one write says what they share only once.

const soleReceipt = (deviceId, updatedAt) => [[deviceId, updatedAt, updatedAt]];

function isSoleReceipt(receipts, deviceId, updatedAt) {
  if (receipts.length !== 1) return false;
  const [senderId, sentAt, storedAt] = receipts[0];
  return senderId === deviceId && sentAt === updatedAt && storedAt === updatedAt;
}

function packAnswer({ id, itemId, result, deleted, updatedAt, deviceId, receipts }) {
  const packed = [id, itemId, result, deleted, updatedAt];
  return isSoleReceipt(receipts, deviceId, updatedAt) ? packed : [...packed, receipts];
}

/** The `inspection_answers` row that holds an inspection's itemResponse records. */
export function answersRow(inspectionId, responses) {
  const answers = [];
  for (const response of responses) {
    const { stamp, deviceId, editedBy } = response;
    const run = answers.at(-1);
    if (run?.stamp === stamp && run.deviceId === deviceId && run.editedBy === editedBy) {
      run.packed.push(packAnswer(response));
    } else {
      answers.push({ stamp, deviceId, editedBy, packed: [packAnswer(response)] });
    }
  }
  return { inspection_id: inspectionId, answers };
}

/** The part of a statement that stores such rows, given as one JSON binding. */
export const UPSERT_ANSWERS = `
  insert into inspection_answers
  select * from jsonb_populate_recordset(null::inspection_answers, ?)
  on conflict (inspection_id) do update set answers = excluded.answers`;

function unpack({ stamp, deviceId, editedBy, packed }, inspection) {
  return packed.map(([id, itemId, result, deleted, updatedAt, receipts]) => ({
    type: 'itemResponse',
    id,
    inspectionId: inspection.id,
    itemId,
    result,
    updatedAt,
    deleted,
    live: inspection.live && !deleted,
    stamp,
    deviceId,
    editedBy,
    receipts: receipts ?? soleReceipt(deviceId, updatedAt),
  }));
}

/** The itemResponse records of these inspections. */
export async function listAnswers(db, inspections) {
  const byId = new Map(inspections.map((inspection) => [inspection.id, inspection]));
  const rows = await db('inspectionAnswers').whereIn('inspectionId', [...byId.keys()]);
  return rows.flatMap(({ inspectionId, answers }) =>
    answers.flatMap((write) => unpack(write, byId.get(inspectionId))),
  );
}
