/** Notes a file that the device holds. One that the server has is never queued again. */
export async function putFile(sql, { sha256, uploadState, storedAt }) {
  await sql.run(
    `INSERT INTO files (user_id, sha256, upload_state, stored_at)
     VALUES ($user, $sha256, $uploadState, $storedAt)
     ON CONFLICT DO UPDATE SET stored_at = $storedAt, failures = 0, error = NULL,
       upload_state = iif(upload_state = 'uploaded', 'uploaded', $uploadState)`,
    { sha256, uploadState, storedAt },
  );
  sql.announce('upload');
}

/**
 * The files that a record shows and the server lacks, oldest first. One `isDue` to be uploaded
 * unless it has failed or its record was refused.
 * @param {string} [sha256] Narrows the list to one file.
 */
export async function listUploads(sql, sha256) {
  const found = await sql.all(
    `SELECT sha256, upload_state AS uploadState, failures, error,
       json_group_array(DISTINCT inspection_id) AS inspectionIds,
       upload_state = 'pending' AND max(sync_state <> 'failed') AS isDue,
       max(sync_state = 'local') AS isRecordWaiting
     FROM files CROSS JOIN records USING (user_id, sha256)
     WHERE user_id = $user AND upload_state <> 'uploaded' AND live
       AND ($sha256 IS NULL OR sha256 = $sha256)
     GROUP BY sha256 ORDER BY stored_at`,
    { sha256 },
  );
  return found.map((upload) => ({
    ...upload,
    error: JSON.parse(upload.error),
    inspectionIds: JSON.parse(upload.inspectionIds),
  }));
}

export async function setUploadState(sql, sha256, { uploadState, failures = 0, error = null }) {
  await sql.run(
    `UPDATE files SET upload_state = $uploadState, failures = $failures, error = $error
     WHERE user_id = $user AND sha256 = $sha256`,
    { sha256, uploadState, failures, error },
  );
  sql.announce('upload');
}

// The only copy of a photo stays for as long as its record could come back. A copy of what the
// server has stays while its inspection is open, and for a while afterwards.
const IS_NEEDED = `EXISTS (
  SELECT 1 FROM records
  CROSS JOIN records inspection
    ON inspection.user_id = $user AND inspection.id = records.inspection_id
  WHERE records.user_id = $user AND records.sha256 = files.sha256 AND (
    records.sync_state <> 'synced'
    OR records.id IN (SELECT data ->> 'recordId' FROM conflicts WHERE user_id = $user)
    OR files.upload_state <> 'uploaded' AND NOT records.data ->> 'deleted'
    OR records.live AND (inspection.data ->> 'submittedAt' IS NULL OR stored_at > $copiesSince)))`;

// A file that was stored again after the removal is about to get a new record.
const WAS_REMOVED = `EXISTS (
  SELECT 1 FROM records WHERE user_id = $user AND records.sha256 = files.sha256
    AND data ->> 'deleted' AND data ->> 'updatedAt' >= stored_at)`;

/** Forgets the files that nothing needs, and gives their hashes. */
export async function forgetUnusedFiles(sql, { storedBefore, copiesSince, logoSha256 }) {
  const unused = await sql.all(
    `DELETE FROM files
     WHERE user_id = $user AND sha256 IS NOT $logoSha256
       AND (stored_at < $storedBefore OR ${WAS_REMOVED}) AND NOT ${IS_NEEDED}
     RETURNING sha256`,
    { storedBefore, copiesSince, logoSha256 },
  );
  return unused.map(({ sha256 }) => sha256);
}
