/** @param {{ id: string }} request The body for `POST /inspections/{id}/submit`. */
export async function putSend(sql, inspectionId, request) {
  await sql.run(
    `INSERT INTO sends (user_id, id, inspection_id, request)
     VALUES ($user, $id, $inspectionId, $request)`,
    { id: request.id, inspectionId, request },
  );
  sql.announce('send');
}

/** The reports that have not gone out, oldest first. A refused one has an `error`. */
export async function listSends(sql) {
  const found = await sql.all('SELECT * FROM sends WHERE user_id = $user ORDER BY rowid');
  return found.map((columns) => ({
    id: columns.id,
    inspectionId: columns.inspection_id,
    request: JSON.parse(columns.request),
    error: JSON.parse(columns.error),
  }));
}

/** @param {object | null} error Null puts the send back in the queue. */
export async function setSendError(sql, id, error) {
  await sql.run('UPDATE sends SET error = $error WHERE user_id = $user AND id = $id', {
    id,
    error,
  });
  sql.announce('send');
}

export async function forgetSend(sql, id) {
  await sql.run('DELETE FROM sends WHERE user_id = $user AND id = $id', { id });
  sql.announce('send');
}
